import { ENDPOINTS } from "@/config/endpoints";
import { useListQuery } from "@/hooks/useApiQuery";

export function useStaffOptions() {
  const { data: staff = [] } = useListQuery(ENDPOINTS.admin.staff);
  return staff
    .filter(({ active }) => active)
    .map(({ id, display_name: name, email }) => ({ value: id, label: name, description: email }));
}

export function useClassOptions() {
  const { data: classes = [] } = useListQuery(ENDPOINTS.admin.classes);
  return classes.map(({ id, label }) => ({ value: id, label }));
}
