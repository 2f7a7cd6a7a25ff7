import { useState } from "react";
import { Button } from "@/components/Button";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { YearEndFields } from "@/components/records/YearEndFields";
import { YearEndPreview } from "@/components/records/YearEndPreview";
import { YearEndResult } from "@/components/records/YearEndResult";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecord } from "@/hooks/records/useRecordQueries";
import { useYearEnd } from "@/hooks/records/useYearEnd";

function YearEndLayout({ children, ...screenProps }) {
  return (
    <Screen title="Year end" offlineMessage="Ending the year needs a connection" {...screenProps}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function YearEndSteps({ schoolYear, onEnded }) {
  const { form, plan, closePreview, confirmation } = useYearEnd(schoolYear, onEnded);
  if (!plan) {
    return (
      <YearEndLayout
        key="form"
        subtitle="Step 1 of 2: where each class goes"
        footer={<SubmitButton form={form} label="Preview" />}
      >
        <YearEndFields form={form} schoolYear={schoolYear} />
      </YearEndLayout>
    );
  }

  const footer = (
    <>
      <Notice message={confirmation.errorMessage} />
      <Button label="End the year" isBusy={confirmation.isPending} onPress={confirmation.run} />
      <Button label="Change the plan" variant="text" isCompact onPress={closePreview} />
    </>
  );
  return (
    <YearEndLayout key="preview" subtitle="Step 2 of 2: preview" footer={footer}>
      <YearEndPreview plan={plan} />
    </YearEndLayout>
  );
}

export function YearEndScreen({ navigation }) {
  const query = useRecord(ENDPOINTS.admin.yearEnd);
  const [appliedPlan, setAppliedPlan] = useState(null);
  const classIds = query.data?.classes.map(({ id }) => id) ?? [];

  if (appliedPlan) {
    return (
      <YearEndLayout>
        <YearEndResult plan={appliedPlan} onOpen={(name) => navigation.navigate(name)} />
      </YearEndLayout>
    );
  }
  // The form has fields for each class, so it starts again when a class is added or removed.
  if (classIds.length > 0)
    return (
      <YearEndSteps key={classIds.sort().join()} schoolYear={query.data} onEnded={setAppliedPlan} />
    );

  return (
    <YearEndLayout>
      <QueryView query={query}>
        {() => (
          <StatusMessage
            icon="flag-outline"
            message="There are no classes to move up."
            actionLabel="Open Classes"
            onAction={() => navigation.navigate("AdminClasses")}
          />
        )}
      </QueryView>
    </YearEndLayout>
  );
}
