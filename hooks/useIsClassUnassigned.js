import { useWatch } from "react-hook-form";
import { useSelectedClass } from "@/hooks/useSelectedClass";

/** Whether the class that `form` names has been taken from the teacher, as when cover ends. */
export function useIsClassUnassigned(form) {
  const classId = useWatch({ control: form.control, name: "class_id" });
  const { classesQuery, classes } = useSelectedClass();
  return Boolean(classId && classesQuery.data) && !classes.some(({ id }) => id === classId);
}
