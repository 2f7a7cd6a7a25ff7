import { FamilyMailNotice } from "@/components/families/FamilyMailNotice";
import { ListIntro } from "@/components/families/ListIntro";
import { INVOLVEMENT_DAY_COUNT, isFamilyUnreached } from "@/rules/families";
import { formatCount } from "@/utils/formatText";

export function ReachSummary({ families }) {
  const unreachedCount = families.filter(isFamilyUnreached).length;
  return (
    <>
      <FamilyMailNotice />
      <ListIntro
        title={`Last ${INVOLVEMENT_DAY_COUNT} days`}
        summary={
          unreachedCount > 0
            ? `${formatCount(unreachedCount, "family is", "families are")} not being reached`
            : "Entries seen by anyone at home, lowest first"
        }
      />
    </>
  );
}
