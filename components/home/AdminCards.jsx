import { AppText } from "@/components/AppText";
import { LinkCard } from "@/components/LinkCard";
import { TodayLink } from "@/components/office/TodayLink";
import { useSetupSteps } from "@/hooks/admin/useSetupSteps";

export function AdminCards({ onOpen }) {
  const { schoolQuery, nextStep } = useSetupSteps();
  const school = schoolQuery.data;
  return (
    <>
      {school?.counts.students > 0 && <TodayLink onPress={() => onOpen("AdminToday")} />}
      {nextStep && (
        <LinkCard
          icon="flag"
          title="Next step"
          subtitle={nextStep.label}
          onPress={() => onOpen(nextStep.screen)}
        />
      )}
      <LinkCard
        icon="settings"
        title="Admin setup"
        subtitle="Classes, students, staff and the office"
        onPress={() => onOpen("AdminMenu")}
      >
        {school?.family_mail === false && (
          <AppText variant="caption" color="warning">
            Families are not being mailed yet
          </AppText>
        )}
      </LinkCard>
    </>
  );
}
