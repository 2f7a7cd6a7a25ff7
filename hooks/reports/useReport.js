import { useNavigation, useRoute } from "@react-navigation/native";
import { ENDPOINTS } from "@/config/endpoints";
import { useApiQuery, usePagedQuery } from "@/hooks/useApiQuery";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSearch } from "@/hooks/useSearch";
import { MINUTE_MS } from "@/rules/durations";
import { isLowAttendance, LOW_ATTENDANCE_PERCENT } from "@/rules/reports";
import { addDays } from "@/rules/schoolTime";
import { matchesSearch } from "@/utils/formatText";

const DEFAULT_DAY_COUNT = 30;

// Reloaded on opening rather than on every saved register, since a report can span a year of marks.
const QUERY_OPTIONS = { staleTime: 0, gcTime: MINUTE_MS };

const VIEWS = {
  classes: { label: "Classes", rowType: "class" },
  students: { label: "Students", rowType: "student" },
  low: { label: `Under ${LOW_ATTENDANCE_PERCENT}%`, rowType: "student" },
  not_present: { label: "Missed or late", rowType: "register" },
  registers: { label: "Registers", rowType: "register" },
};

function listViewNames({ classId, studentId }) {
  if (studentId) return ["not_present", "registers"];
  return [...(classId ? [] : ["classes"]), "students", "low", "registers"];
}

function selectSummaryRows(report, view, searchTerm) {
  if (view === "classes") return report.classes;
  const students = report.students.filter((student) =>
    matchesSearch(student.full_name, searchTerm),
  );
  if (view === "students") return students;
  return students
    .filter((student) => isLowAttendance(student.percent))
    .sort((first, second) => first.percent - second.percent);
}

/** The report that the route's `{ classId?, studentId?, from?, to?, mode?, view? }` name. */
export function useReport() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const { today } = useSchoolTime();
  const search = useSearch();
  const {
    classId,
    studentId,
    from = addDays(today, 1 - DEFAULT_DAY_COUNT),
    to = today,
    mode = "day",
  } = params;
  const filter = { from, to, mode, class_id: classId, student_id: studentId };

  const viewNames = listViewNames(params);
  const view = viewNames.includes(params.view) ? params.view : viewNames[0];
  const { rowType } = VIEWS[view];
  const listsRegisters = rowType === "register";

  const reportQuery = useApiQuery(ENDPOINTS.report, {
    ...QUERY_OPTIONS,
    // A few whole-school reports would evict every other list from the offline cache.
    ...(!classId && !studentId && { persister: undefined }),
    params: filter,
  });
  const registersQuery = usePagedQuery(ENDPOINTS.reportRegisters, {
    ...QUERY_OPTIONS,
    params: { ...filter, marks: view === "not_present" ? view : "all" },
    enabled: listsRegisters,
  });
  const report = reportQuery.data;
  const refetchAll = () => Promise.all([reportQuery.refetch(), registersQuery.refetch()]);

  return {
    filter,
    report,
    view,
    rowType,
    viewOptions: viewNames.map((value) => ({ value, label: VIEWS[value].label })),
    listQuery: report && listsRegisters ? { ...registersQuery, refetch: refetchAll } : reportQuery,
    rows:
      report &&
      (listsRegisters ? registersQuery.data : selectSummaryRows(report, view, search.term)),
    search: rowType === "student" ? search : undefined,
    setParams: (changes) => navigation.setParams(changes),
    openRow({ id }) {
      if (listsRegisters) navigation.push("RegisterHistory", { registerId: id });
      else
        navigation.push("Report", {
          from,
          to,
          mode,
          ...(classId && { classId }),
          [`${rowType}Id`]: id,
        });
    },
  };
}
