import { Button } from "@/components/Button";
import { PreviewErrorNotice } from "@/components/imports/PreviewErrorNotice";
import { Meter } from "@/components/Meter";
import { Notice } from "@/components/Notice";
import { useDialogs } from "@/hooks/useDialogs";
import { formatCount } from "@/utils/formatText";

export function ReviewFooter({ flow }) {
  const { confirmAction } = useDialogs();
  const { preview, application } = flow;

  async function confirmAndApply() {
    const isConfirmed =
      preview.counts.leavers === 0 ||
      (await confirmAction({
        title: `Mark ${formatCount(preview.counts.leavers, "student")} as left?`,
        message:
          "They come off the registers from today, and their guardians lose access. Past marks are kept.",
        confirmLabel: "Import",
        isDestructive: true,
      }));
    if (isConfirmed) await application.run();
  }

  function renderButton() {
    if (application.isStale)
      return (
        <Button label="Check the file again" isBusy={flow.isLoading} onPress={flow.reloadPreview} />
      );
    if (preview.questions.some((question) => question.required))
      return <Button label="Answer a new question" onPress={flow.goBack} />;
    return (
      <Button
        label={application.isPending ? `Importing, ${application.percent}%` : "Import now"}
        disabled={!preview.can_apply || !preview.has_changes || Boolean(flow.errorMessage)}
        isBusy={flow.isLoading || application.isPending}
        onPress={confirmAndApply}
      />
    );
  }

  return (
    <>
      <PreviewErrorNotice flow={flow} />
      <Notice message={application.errorMessage} />
      {application.isPending && <Meter percent={application.percent} label="Import progress" />}
      {renderButton()}
    </>
  );
}
