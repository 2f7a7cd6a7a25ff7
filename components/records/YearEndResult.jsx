import { LinkCard } from "@/components/LinkCard";
import { Notice } from "@/components/Notice";
import { formatFullDate } from "@/rules/schoolTime";

export function YearEndResult({ plan, onOpen }) {
  return (
    <>
      <Notice
        tone="success"
        title="The year has ended"
        message={`Students are in their new classes from ${formatFullDate(plan.first_day)}.`}
      />
      <LinkCard
        icon="person-add-outline"
        title="Check the teachers"
        subtitle="See which new classes still need one"
        onPress={() => onOpen("AdminVacancies")}
      />
      <LinkCard
        icon="easel-outline"
        title="Add the new intake"
        subtitle="Create classes for the youngest year"
        onPress={() => onOpen("AdminClasses")}
      />
      <LinkCard
        icon="archive-outline"
        title="Read last year's classes"
        subtitle="Their students, diaries and photos"
        onPress={() => onOpen("AdminArchivedClasses")}
      />
    </>
  );
}
