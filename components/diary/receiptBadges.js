export const RECEIPT_BADGES = {
  not_seen: { tone: "danger", label: "Not seen" },
  seen: { tone: "info", label: "Seen" },
  acknowledged: { tone: "success", label: "Acknowledged" },
};
