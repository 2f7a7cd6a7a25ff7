import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { useDialogs } from "@/hooks/useDialogs";
import { useGoBack } from "@/hooks/useGoBack";
import { useDraft } from "@/hooks/useStoredRecords";

function DiscardDraftButton({ form }) {
  const { confirmAction } = useDialogs();
  const goBack = useGoBack();
  if (!useDraft(form.draftId)) return null;

  async function discardDraft() {
    if (
      !(await confirmAction({
        title: "Discard what you have written?",
        message: "If you close the editor instead, it stays on this device for later.",
        confirmLabel: "Discard",
        isDestructive: true,
      }))
    )
      return;
    await form.deleteDraft();
    goBack();
  }

  return <Button label="Discard changes" variant="text" isCompact onPress={discardDraft} />;
}

/** The frame of an editor whose `form` comes from useDraftForm. */
export function EditorScreen({ form, children, ...screenProps }) {
  return (
    <Screen
      leading="close"
      offlineMessage="Publishing needs a connection. Your draft is kept."
      {...screenProps}
    >
      <ScrollBody>
        <Card>{children}</Card>
        <DiscardDraftButton form={form} />
      </ScrollBody>
    </Screen>
  );
}
