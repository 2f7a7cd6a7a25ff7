import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";
import { formatCount } from "@/utils/formatText";

const DECISIONS = {
  approve: {
    confirmation: { title: "Send the notices?", confirmLabel: "Send" },
    outcome: "will be told that their child is absent today",
    successMessage: "Notices sent",
  },
  dismiss: {
    confirmation: { title: "Send no notices?", confirmLabel: "Don't send", isDestructive: true },
    outcome: "will not be told of today's absence. This can't be undone",
    successMessage: "No notices were sent",
  },
};

/** Asks, then applies `decision` ("approve" or "dismiss") to one item of Today's held_notices. */
export function useNoticeDecision(held, decision) {
  const { api, cache } = useSession();
  const { confirmAction } = useDialogs();
  const { confirmation, outcome, successMessage } = DECISIONS[decision];

  return useAction(async () => {
    const message = `The guardians of ${formatCount(held.notice_count, "student")} in ${held.class_label} ${outcome}.`;
    if (!(await confirmAction({ ...confirmation, message }))) return;
    await api.post(ENDPOINTS.admin.absenceNoticeDecision(decision), { class_id: held.class_id });
    showToast(successMessage);
    await cache.invalidateTopics(["absence_notices"]);
  });
}
