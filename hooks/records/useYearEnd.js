import { useState } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useApiForm } from "@/hooks/useApiForm";
import { useDialogs } from "@/hooks/useDialogs";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { suggestClassMappings, yearEndSchema } from "@/rules/yearEnd";
import { formatCount } from "@/utils/formatText";

export const getOutcomeField = (classId) => `outcome_${classId}`;
export const getNameField = (classId) => `name_${classId}`;

function buildFormOptions({ classes, suggested_last_day: lastDay }) {
  const classValues = suggestClassMappings(classes).flatMap((mapping) => [
    [getOutcomeField(mapping.class_id), mapping.outcome],
    [getNameField(mapping.class_id), mapping.name],
  ]);
  return {
    schema: yearEndSchema,
    defaultValues: { last_day: lastDay, staffing: "same_name", ...Object.fromEntries(classValues) },
    fieldAliases: Object.fromEntries(
      classes.map(({ id }, index) => [`classes.${index}.name`, getNameField(id)]),
    ),
    toInput: (values) => ({
      last_day: values.last_day,
      staffing: values.staffing,
      classes: classes.map(({ id }) => ({
        class_id: id,
        outcome: values[getOutcomeField(id)],
        name: values[getNameField(id)],
      })),
    }),
  };
}

/** Submitting `form` fetches the `plan` to preview; `confirmation` carries it out and calls `onEnded(plan)`. */
export function useYearEnd(schoolYear, onEnded) {
  const { api, cache } = useSession();
  const { confirmAction } = useDialogs();
  const [preview, setPreview] = useState(null);
  const [confirmedPreview, setConfirmedPreview] = useState(null);

  const form = useApiForm({
    ...buildFormOptions(schoolYear),
    onSubmit: async (input) =>
      setPreview({ input, plan: await api.post(ENDPOINTS.admin.yearEndPreview, input) }),
  });
  useUnsavedChangesGuard(form);

  const confirmation = useAction(async () => {
    const { input, plan } = preview;
    const isConfirmed = await confirmAction({
      title: "End the school year?",
      message: `This archives ${formatCount(plan.archived_classes.length, "class", "classes")} and can't be undone.`,
      confirmLabel: "End the year",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setConfirmedPreview(preview);
    onEnded(await api.post(ENDPOINTS.admin.yearEnd, { ...input, preview_hash: plan.preview_hash }));
    cache.invalidateTopics(["roster"]);
  });

  return {
    form,
    plan: preview?.plan,
    closePreview: () => setPreview(null),
    // The refusal of one preview does not apply to the next.
    confirmation:
      preview === confirmedPreview ? confirmation : { ...confirmation, errorMessage: null },
  };
}
