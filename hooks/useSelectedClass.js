import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useSession } from "@/contexts/SessionContext";
import { CLASSES_QUERY } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";

/** The teacher's classes and the remembered one, which defaults to their own class. */
export function useSelectedClass() {
  const { preferences } = useSession();
  const classesQuery = useQuery(CLASSES_QUERY);
  const selectedClassId = useStore(preferences.store, (state) => state.selectedClassId);
  const classes = classesQuery.data?.items ?? [];

  return {
    classesQuery,
    classes,
    selectedClass:
      classes.find(({ id }) => id === selectedClassId) ??
      classes.find((item) => item.takes_day_attendance) ??
      classes[0],
    selectClass: (classId) => preferences.set("selectedClassId", classId).catch(ignoreError),
  };
}
