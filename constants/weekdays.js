import { getWeekdayName } from "@/rules/schoolTime";

export const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  value: weekday,
  label: getWeekdayName(weekday),
}));
