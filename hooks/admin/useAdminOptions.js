import { useClassList, useStaffList } from "@/hooks/admin/useAdminQueries";

export function useStaffOptions() {
  const { data: staff = [] } = useStaffList();
  return staff
    .filter(({ active }) => active)
    .map(({ id, display_name: name, email }) => ({ value: id, label: name, description: email }));
}

export function useClassOptions() {
  const { data: classes = [] } = useClassList();
  return classes.map(({ id, label }) => ({ value: id, label }));
}
