import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { formatCount } from "@/utils/formatText";

export function InviteButton({ path, ...buttonProps }) {
  const { api, cache } = useSession();
  const invitation = useAction(async () => {
    const { invited_count: invitedCount } = await api.post(path);
    cache.invalidateTopics(["roster"]);
    showToast(`${formatCount(invitedCount, "invitation")} sent`);
  });
  return (
    <>
      <Notice message={invitation.errorMessage} />
      <Button
        variant="secondary"
        isBusy={invitation.isPending}
        onPress={invitation.run}
        {...buttonProps}
      />
    </>
  );
}

export function InviteAllNotice({ uninvitedCount }) {
  if (uninvitedCount === 0) return null;
  return (
    <Notice
      tone="info"
      message={`Not invited yet: ${formatCount(uninvitedCount, "member")} of staff.`}
    >
      <InviteButton path={ENDPOINTS.admin.invitations} label="Send their invitations" isCompact />
    </Notice>
  );
}
