import { useNavigation } from "@react-navigation/native";
import { WEEKDAY_OPTIONS } from "@/constants/weekdays";
import { usePeriodList, useSchoolClass } from "@/hooks/admin/useAdminQueries";
import { useSchool } from "@/hooks/admin/useSchool";

/** `days` are `{ weekday, name, periods }` for each school day, and for any other day that has a period. */
export function useTimetable(classId) {
  const navigation = useNavigation();
  const query = usePeriodList(classId);
  const { data: schoolClass } = useSchoolClass(classId);
  const school = useSchool().schoolQuery.data;

  const days = WEEKDAY_OPTIONS.map(({ value: weekday, label }) => ({
    weekday,
    name: label,
    periods: (query.data ?? []).filter((period) => period.weekday === weekday),
  })).filter(
    ({ weekday, periods }) => periods.length > 0 || !school || school.school_days.includes(weekday),
  );

  return {
    query,
    days,
    classLabel: schoolClass?.label,
    addPeriod: (slot) => navigation.navigate("AdminPeriodForm", { classId, ...slot }),
    openPeriod: (id) => navigation.navigate("AdminPeriodForm", { classId, id }),
  };
}
