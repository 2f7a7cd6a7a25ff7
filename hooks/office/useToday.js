import { ENDPOINTS } from "@/config/endpoints";
import { useApiQuery } from "@/hooks/useApiQuery";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { isRegisterDue } from "@/rules/office";

function groupToday(today, time) {
  const listStudents = (status) =>
    today.students.filter((student) => student.marks.some((mark) => mark.status === status));
  return {
    missing: today.unsaved_registers.filter((register) => isRegisterDue(register, time)),
    absent: listStudents("absent"),
    late: listStudents("late"),
  };
}

/** `lists` is `{ missing, absent, late }` once `query` has data. */
export function useToday() {
  const { today, time } = useSchoolTime();
  const query = useApiQuery(ENDPOINTS.admin.today, {
    // Keyed by date, so that an earlier day's stored answer never shows as today's.
    queryKey: [ENDPOINTS.admin.today, {}, today],
    topics: ["attendance", "absence_notices"],
  });
  return { query, date: today, lists: query.data && groupToday(query.data, time) };
}
