import { useQuery } from "@tanstack/react-query";
import { useClassDays } from "@/hooks/home/useClassDays";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useDrafts, useOutboxItems } from "@/hooks/useStoredRecords";
import { HOME_QUERY } from "@/services/cache/queries";
import { isRegisterRecord } from "@/utils/registers";

export function useHome() {
  const query = useQuery(HOME_QUERY);
  const schoolTime = useSchoolTime();
  const unsentItems = useOutboxItems();
  const { classDays, nextClassDay } = useClassDays();
  const abandonedDrafts = useDrafts(isRegisterRecord).filter(
    ({ registerKey }) =>
      registerKey.date < schoolTime.today &&
      classDays.some(({ id }) => id === registerKey.class_id),
  );

  return { query, schoolTime, unsentItems, classDays, nextClassDay, abandonedDrafts };
}
