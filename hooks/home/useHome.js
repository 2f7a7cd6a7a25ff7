import { useQuery } from "@tanstack/react-query";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useDrafts, useOutboxItems } from "@/hooks/useStoredRecords";
import { HOME_QUERY } from "@/services/cache/queries";
import { isRegisterRecord } from "@/utils/registers";
import { summarizeClassDay } from "@/utils/summarizeClassDay";

export function useHome() {
  const query = useQuery(HOME_QUERY);
  const schoolTime = useSchoolTime();
  const unsentItems = useOutboxItems();
  const drafts = useDrafts(isRegisterRecord);
  const home = query.data;

  const classDays = (home?.classes ?? [])
    .map((assignedClass) =>
      summarizeClassDay({
        assignedClass,
        // A cached answer from an earlier day says nothing about today's registers.
        sessions: home.today === schoolTime.today ? assignedClass.sessions : [],
        calendar: home.calendar,
        queuedItems: unsentItems.filter(isRegisterRecord),
        drafts,
        schoolTime,
      }),
    )
    .sort(
      (first, second) =>
        Number(first.status === null) - Number(second.status === null) ||
        first.startsAt.localeCompare(second.startsAt),
    );
  const dueClassDays = classDays.filter((classDay) => classDay.isDue);

  return {
    query,
    schoolTime,
    unsentItems,
    classDays,
    nextClassDay: dueClassDays.find((classDay) => classDay.isInProgress) ?? dueClassDays[0],
    abandonedDrafts: drafts.filter(
      ({ registerKey }) =>
        registerKey.date < schoolTime.today &&
        classDays.some(({ id }) => id === registerKey.class_id),
    ),
  };
}
