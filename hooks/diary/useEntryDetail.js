import { useState } from "react";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useProfile, useSession } from "@/contexts/SessionContext";
import { useEntryDeletion } from "@/hooks/diary/useEntryDeletion";
import { useAction } from "@/hooks/useAction";
import { useApiQuery } from "@/hooks/useApiQuery";
import { useLateErrorToast } from "@/hooks/useLateErrorToast";
import { formatCount } from "@/utils/formatText";

const TOPICS = ["diary"];

const RECEIPT_FILTERS = [
  { value: "all", label: "All", matches: () => true },
  { value: "not_seen", label: "Not seen", matches: (receipt) => !receipt.seen_at },
  { value: "seen", label: "Seen", matches: (receipt) => receipt.seen_at },
  { value: "acknowledged", label: "Acknowledged", matches: (receipt) => receipt.ack_at },
];

export function useEntryDetail(entryId) {
  const { api, cache } = useSession();
  const { user } = useProfile();
  const [filter, setFilter] = useState("all");
  const entryQuery = useApiQuery(ENDPOINTS.entry(entryId), { topics: TOPICS });
  const receiptsQuery = useApiQuery(ENDPOINTS.receipts(entryId), { topics: TOPICS });
  const entry = entryQuery.data;
  const allReceipts = receiptsQuery.data?.items ?? [];

  const handleReminderError = useLateErrorToast("Reminding didn't finish");
  const reminder = useAction(async () => {
    // Also after a refusal: another device may have started the 12-hour window.
    const { reminded_count: remindedCount } = await api
      .post(ENDPOINTS.remind(entryId))
      .catch(handleReminderError)
      .finally(() => cache.invalidateTopics(TOPICS));
    if (remindedCount > 0) showToast(`Reminder sent to ${formatCount(remindedCount, "parent")}`);
    else showToast("The reminder couldn't reach any parent", { tone: "warning" });
  });

  const deletion = useEntryDeletion(entryId);

  return {
    entry,
    receiptsQuery,
    isAuthor: entry?.author_id === user.id,
    receipts: allReceipts.filter(RECEIPT_FILTERS.find(({ value }) => value === filter).matches),
    filterProps: {
      value: filter,
      onChange: setFilter,
      options: RECEIPT_FILTERS.filter(
        ({ value }) => value !== "acknowledged" || entry?.requires_ack,
      ).map(({ value, label, matches }) => ({
        value,
        label: `${label} ${allReceipts.filter(matches).length}`,
      })),
    },
    reminder,
    deletion,
  };
}
