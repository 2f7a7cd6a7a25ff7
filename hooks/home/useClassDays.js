import { useQuery } from "@tanstack/react-query";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useDrafts, useOutboxItems } from "@/hooks/useStoredRecords";
import { HOME_QUERY } from "@/services/cache/queries";
import { isRegisterRecord } from "@/utils/registers";
import { summarizeClassDay } from "@/utils/summarizeClassDay";

/** Today's summary of each of the teacher's classes, and the one whose register to take next. */
export function useClassDays() {
  const { data: home } = useQuery(HOME_QUERY);
  const schoolTime = useSchoolTime();
  const queuedItems = useOutboxItems(isRegisterRecord);
  const drafts = useDrafts(isRegisterRecord);

  const classDays = (home?.classes ?? [])
    .map((assignedClass) =>
      summarizeClassDay({
        assignedClass,
        // A cached answer from an earlier day says nothing about today's registers.
        sessions: home.today === schoolTime.today ? assignedClass.sessions : [],
        calendar: home.calendar,
        queuedItems,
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
    classDays,
    nextClassDay: dueClassDays.find((classDay) => classDay.isInProgress) ?? dueClassDays[0],
  };
}
