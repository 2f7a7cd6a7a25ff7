import { ENDPOINTS } from "@/config/endpoints";
import { useApiQuery, useListQuery } from "@/hooks/useApiQuery";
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

/** Bypasses the cache: a form that started from a cached row could overwrite a colleague's later change. */
export function useCurrentRow(path, id) {
  return useApiQuery(`${path}/${id}`, {
    ...UNCACHED,
    queryKey: [`${path}/${id}`, {}, "form"],
    enabled: Boolean(id),
  });
}
