import { Card } from "@/components/Card";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { useIsWide } from "@/hooks/useIsWide";

/** A screen with one card of fields and a submit button. `after` goes below the card. */
export function FormScreen({
  form,
  submitLabel = "Save",
  submitVariant,
  after,
  children,
  ...screenProps
}) {
  const isWide = useIsWide();
  const submitButton = <SubmitButton form={form} label={submitLabel} variant={submitVariant} />;
  return (
    <Screen
      leading="close"
      offlineMessage="Saving needs a connection"
      footer={!isWide && submitButton}
      {...screenProps}
    >
      <ScrollBody>
        <Card>
          {children}
          {isWide && submitButton}
        </Card>
        {after}
      </ScrollBody>
    </Screen>
  );
}
