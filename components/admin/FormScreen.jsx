import { Card } from "@/components/Card";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";

/** A screen with one card of fields and a submit button. `after` goes below the card. */
export function FormScreen({ form, submitLabel = "Save", after, children, ...screenProps }) {
  return (
    <Screen
      leading="close"
      offlineMessage="Saving needs a connection"
      footer={<SubmitButton form={form} label={submitLabel} />}
      {...screenProps}
    >
      <ScrollBody>
        <Card>{children}</Card>
        {after}
      </ScrollBody>
    </Screen>
  );
}
