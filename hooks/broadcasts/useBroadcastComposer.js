import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useProfile, useSession } from "@/contexts/SessionContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { broadcastSchema } from "@/rules/broadcasts";

const DRAFT_ID = "broadcast";

export function useBroadcastComposer() {
  const { api, cache, drafts, createId } = useSession();
  const { user } = useProfile();
  const { classes, selectedClass } = useSelectedClass();
  const goBack = useGoBack();

  // A broadcast cannot be edited, so only a retry with the same content reuses its client_id.
  async function getClientId(input) {
    const content = JSON.stringify(input);
    const draft = drafts.get(DRAFT_ID);
    const attempt =
      draft.attempt?.content === content ? draft.attempt : { content, clientId: createId() };
    await drafts.set(DRAFT_ID, { ...draft, attempt });
    return attempt.clientId;
  }

  const form = useDraftForm({
    draftId: DRAFT_ID,
    draftFields: { kind: "broadcast" },
    initialValues: {
      class_id: selectedClass?.id ?? (user.is_admin ? null : ""),
      title: "",
      body: "",
    },
    schema: broadcastSchema,
    async onSubmit(input) {
      await api.post(ENDPOINTS.broadcasts, { ...input, client_id: await getClientId(input) });
      await form.deleteDraft();
      cache.invalidateTopics(["broadcasts"]);
      showToast("Broadcast sent");
      goBack();
    },
  });

  const scopeOptions = [
    {
      value: null,
      label: "Whole school",
      description: user.is_admin
        ? "All staff and families"
        : "Only an admin can send to the whole school",
      disabled: !user.is_admin,
    },
    ...classes.map(({ id, label }) => ({
      value: id,
      label,
      description: "Its teachers and families",
    })),
  ];
  return { form, scopeOptions };
}
