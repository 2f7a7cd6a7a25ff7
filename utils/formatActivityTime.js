import { END_OF_DAY } from "@/rules/activities";
import { formatDate, toSchoolDate, toSchoolTime } from "@/rules/schoolTime";

/** "13:10", "17:30–19:00", or with the end's date when it is another day. */
export function formatActivityTime({ starts_at: startsAt, ends_at: endsAt }, utcOffsets) {
  const startTime = toSchoolTime(utcOffsets, startsAt);
  if (!endsAt) return startTime;

  const endDate = toSchoolDate(utcOffsets, endsAt);
  const endTime = toSchoolTime(utcOffsets, endsAt);
  const hasEndTime = endTime !== END_OF_DAY;
  if (endDate === toSchoolDate(utcOffsets, startsAt))
    return hasEndTime ? `${startTime}–${endTime}` : startTime;
  const range = `${startTime} to ${formatDate(endDate, "ddd D MMM")}`;
  return hasEndTime ? `${range} ${endTime}` : range;
}
