import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SwitchField } from "@/components/form/SwitchField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { HeldNotices } from "@/components/office/HeldNotices";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { useSchool } from "@/hooks/admin/useSchool";
import { useToday } from "@/hooks/office/useToday";
import { useAction } from "@/hooks/useAction";
import { ABSENCE_NOTICE_DELAY_MINUTES } from "@/rules/office";

const EXPLANATIONS = [
  {
    icon: "timer-outline",
    title: `${ABSENCE_NOTICE_DELAY_MINUTES} minutes to mend a slip`,
    text: "A mark that is corrected in that time sends nothing.",
  },
  {
    icon: "checkmark-circle-outline",
    title: "An all-clear follows a correction",
    text: "It goes out as soon as the child is marked present or late.",
  },
  {
    icon: "hand-left-outline",
    title: "You approve large absences",
    text: "When more than half of a class is absent, the notices wait for you on Today.",
  },
  {
    icon: "today-outline",
    title: "Only today's day register",
    text: "Period registers and registers for earlier days send nothing.",
  },
];

export function AbsenceNoticesScreen({ navigation }) {
  const { schoolQuery, updateSchool } = useSchool();
  const { query: todayQuery } = useToday();
  const toggle = useAction((isEnabled) => updateSchool({ absence_notices: isEnabled }));

  return (
    <Screen title="Absence notices" offlineMessage="Changes need a connection">
      <ScrollBody onRefresh={() => Promise.all([schoolQuery.refetch(), todayQuery.refetch()])}>
        <HeldNotices heldNotices={todayQuery.data?.held_notices} />
        <QueryView query={schoolQuery}>
          {(school) => (
            <Card>
              <SwitchField
                label="Send absence notices"
                hint="Tell guardians when their child is marked absent"
                value={school.absence_notices}
                disabled={toggle.isPending}
                error={toggle.errorMessage}
                onChange={toggle.run}
              />
              {school.absence_notices && !school.family_mail && (
                <Notice
                  tone="warning"
                  message="Families are not being mailed yet, so only guardians who use the parent app will see a notice."
                >
                  <Button
                    label="Set up mail"
                    variant="secondary"
                    isCompact
                    onPress={() => navigation.navigate("AdminSchool")}
                  />
                </Notice>
              )}
            </Card>
          )}
        </QueryView>
        <Card title="How it works">
          <RowGroup>
            {EXPLANATIONS.map(({ icon, title, text }) => (
              <ListRow key={title} leading={<Avatar icon={icon} />} title={title} subtitle={text} />
            ))}
          </RowGroup>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
