import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { useDialogs } from "@/hooks/useDialogs";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsClassUnassigned } from "@/hooks/useIsClassUnassigned";
import { useDraft } from "@/hooks/useStoredRecords";

const UNASSIGNED_MESSAGE =
  "You are no longer assigned to this class, so this can't be sent to it. Your draft is kept.";

function DiscardDraftButton({ form }) {
  const { confirmAction } = useDialogs();
  const goBack = useGoBack();
  const draft = useDraft(form.draftId);
  if (!draft || form.isLocked) return null;

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: "Discard what you have written?",
      message: "If you close the editor instead, it stays on this device for later.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await form.deleteDraft();
    goBack();
  }

  return (
    <Button
      label={draft.item ? "Discard changes" : "Discard"}
      variant="text"
      isCompact
      onPress={discardDraft}
    />
  );
}

/** The frame of an editor whose `form` comes from useEditorForm. */
export function EditorScreen({ form, footer, children, ...screenProps }) {
  const isClassUnassigned = useIsClassUnassigned(form);
  return (
    <Screen
      leading="close"
      offlineMessage="Publishing needs a connection. Your draft is kept."
      footer={
        <>
          {isClassUnassigned && <Notice tone="warning" message={UNASSIGNED_MESSAGE} />}
          {footer}
        </>
      }
      {...screenProps}
    >
      <ScrollBody>
        <Card style={form.isLocked && styles.locked}>{children}</Card>
        <DiscardDraftButton form={form} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: "none" },
});
