import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useNoticeDecision } from "@/hooks/office/useNoticeDecision";
import { formatCount } from "@/utils/formatText";

function HeldClassNotice({ held }) {
  const approval = useNoticeDecision(held, "approve");
  const dismissal = useNoticeDecision(held, "dismiss");
  return (
    <>
      <Notice
        tone="warning"
        title={`${formatCount(held.notice_count, "absence notice")} waiting`}
        message={`More than half of ${held.class_label} is marked absent. Check with the teacher before families are told.`}
      >
        <Button
          label="Send"
          aria-label={`Send notices for ${held.class_label}`}
          isCompact
          isBusy={approval.isPending}
          onPress={approval.run}
        />
        <Button
          label="Don't send"
          aria-label={`Don't send notices for ${held.class_label}`}
          variant="secondary"
          isCompact
          isBusy={dismissal.isPending}
          onPress={dismissal.run}
        />
      </Notice>
      <Notice message={approval.errorMessage ?? dismissal.errorMessage} />
    </>
  );
}

export function HeldNotices({ heldNotices = [] }) {
  return heldNotices.map((held) => <HeldClassNotice key={held.class_id} held={held} />);
}
