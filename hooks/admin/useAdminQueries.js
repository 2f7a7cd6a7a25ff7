import { ENDPOINTS } from "@/config/endpoints";
import { useApiQuery, useListQuery, usePagedQuery } from "@/hooks/useApiQuery";
import { UNCACHED } from "@/services/cache/queries";

export function useStaffList() {
  return useListQuery(ENDPOINTS.admin.staff);
}

export function useClassList() {
  return useListQuery(ENDPOINTS.admin.classes);
}

export function useSchoolClass(classId) {
  return useApiQuery(`${ENDPOINTS.admin.classes}/${classId}`);
}

export function usePeriodList(classId) {
  return useListQuery(ENDPOINTS.admin.periods, { params: { class_id: classId } });
}

export function useTeacherPeriodList(teacherId) {
  return useListQuery(ENDPOINTS.admin.periods, {
    params: { teacher_id: teacherId },
    enabled: Boolean(teacherId),
  });
}

export function useStudentList(classId, searchTerm) {
  return usePagedQuery(ENDPOINTS.admin.students, {
    params: { class_id: classId, search: searchTerm },
  });
}

export function useStudent(studentId) {
  return useApiQuery(`${ENDPOINTS.admin.students}/${studentId}`);
}

export function useAssignmentList(classId) {
  return useListQuery(ENDPOINTS.admin.assignments, { params: { class_id: classId } });
}

export function useGuardianList(studentId) {
  return useListQuery(ENDPOINTS.admin.guardians, { params: { student_id: studentId } });
}

export function useUnreachableGuardianList(searchTerm) {
  return usePagedQuery(ENDPOINTS.admin.unreachableGuardians, {
    params: { search: searchTerm },
    topics: ["reachability"],
  });
}

export function useCoverList() {
  return useListQuery(ENDPOINTS.admin.cover);
}

export function useClosureList() {
  return useListQuery(ENDPOINTS.admin.closedDays);
}

export function useArchivedClassList() {
  return useListQuery(ENDPOINTS.admin.archivedClasses);
}

/** Bypasses the cache: a form that started from a cached row could overwrite a colleague's later change. */
export function useCurrentRow(path, id) {
  return useApiQuery(`${path}/${id}`, {
    ...UNCACHED,
    queryKey: [`${path}/${id}`, {}, "form"],
    enabled: Boolean(id),
  });
}
