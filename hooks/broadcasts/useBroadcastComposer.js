import { useWatch } from "react-hook-form";
import { showToast } from "@/components/ToastHost";
import { useProfile, useSession } from "@/contexts/SessionContext";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsClassUnassigned } from "@/hooks/useIsClassUnassigned";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { broadcastSchema } from "@/rules/broadcasts";
import { sendBroadcast } from "@/services/sendBroadcast";

const DRAFT_ID = "broadcast";

function getSubmitLabel(classId, classes) {
  if (classId === null) return "Send to the whole school";
  const targetClass = classes.find(({ id }) => id === classId);
  return targetClass ? `Send to ${targetClass.label}` : "Send";
}

export function useBroadcastComposer() {
  const session = useSession();
  const { user } = useProfile();
  const { classes, selectedClass } = useSelectedClass();
  const goBack = useGoBack();
  const isOffline = useIsOffline();

  const form = useEditorForm({
    draftId: DRAFT_ID,
    draftFields: { kind: "broadcast" },
    initialValues: {
      class_id: selectedClass?.id ?? (user.is_admin ? null : ""),
      title: "",
      body: "",
    },
    schema: broadcastSchema,
    async onSubmit(input) {
      await sendBroadcast(session, { draftId: DRAFT_ID, input });
      await form.deleteDraft();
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
  const classId = useWatch({ control: form.control, name: "class_id" });
  const isClassUnassigned = useIsClassUnassigned(form);

  return {
    form,
    scopeOptions,
    submitLabel: getSubmitLabel(classId, classes),
    canSend: !isOffline && !isClassUnassigned,
  };
}
