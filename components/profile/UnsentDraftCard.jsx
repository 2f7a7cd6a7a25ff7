import { UnsentCard } from "@/components/profile/UnsentCard";
import { isRegisterRecord } from "@/utils/registers";

const DRAFT_KINDS = {
  register: { verb: "save" },
  message: { verb: "send" },
  broadcast: { verb: "send", title: "Broadcast" },
  entry: { verb: "publish", title: "Diary entry" },
  activity: { verb: "publish", title: "Activity" },
};

export function UnsentDraftCard({ draft, ...handlers }) {
  const { verb, title = draft.title } = DRAFT_KINDS[draft.kind];
  return (
    <UnsentCard
      title={title}
      content={draft.values?.title ?? draft.values?.text}
      tone={isRegisterRecord(draft) ? "warning" : "muted"}
      label="Draft"
      explanation={`Only on this device until you ${verb} it`}
      {...handlers}
    />
  );
}
