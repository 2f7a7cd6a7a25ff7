import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ENDPOINTS } from "@/config/endpoints";
import { useStaffList } from "@/hooks/admin/useAdminQueries";
import { useInvitation } from "@/hooks/admin/useInvitation";
import { formatCount } from "@/utils/formatText";

export function InviteButton({ path, ...buttonProps }) {
  const invitation = useInvitation(path);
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

export function InviteAllNotice() {
  const { data: allStaff = [] } = useStaffList();
  const uninvitedCount = allStaff.filter((staff) => staff.active && !staff.invited_at).length;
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
