import { signInParent } from "./api.js";

const BATCH_SIZE = 5;

const RECEIPT_TYPES = {
  seen: { timeField: "seen_at", verb: "opened" },
  ack: { timeField: "ack_at", verb: "acknowledged" },
};

/**
 * Signs in as each parent of `schoolClass` until BATCH_SIZE of them have newly recorded `receiptType`
 * on the class's latest entry. Resolves to a sentence that describes the result.
 */
export async function recordClassReceipts(schoolClass, password, receiptType) {
  const { timeField, verb } = RECEIPT_TYPES[receiptType];
  const parentNames = [];
  let entryTitle = null;

  for (const { name, email } of schoolClass.parents) {
    const api = await signInParent({ email, password }).catch(ignoreRefusedSignIn);
    if (!api) continue;
    try {
      const { items } = await api.get("/parent/diary");
      const entry = items.find((item) => item.class_label === schoolClass.label);
      if (!entry) continue;
      entryTitle = `“${entry.title}”`;
      if (receiptType === "ack" && !entry.requires_ack)
        return `${entryTitle} asks for no acknowledgement.`;
      if (entry[timeField]) continue;
      await api.post(`/parent/diary/${entry.id}/${receiptType}`);
      parentNames.push(name);
      if (parentNames.length === BATCH_SIZE) break;
    } finally {
      await api.post("/auth/logout");
    }
  }

  if (!entryTitle) return `${schoolClass.label} has no published entry yet.`;
  if (parentNames.length === 0) return `Every parent with an account has ${verb} ${entryTitle}.`;
  return `${new Intl.ListFormat("en-GB").format(parentNames)} ${verb} ${entryTitle}.`;
}

// A sample parent may since have been removed, or have changed their password.
function ignoreRefusedSignIn(error) {
  if (error.status === 401 || error.status === 403) return null;
  throw error;
}
