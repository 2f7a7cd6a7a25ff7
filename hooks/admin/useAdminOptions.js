import { ENDPOINTS } from "@/config/endpoints";
import { useClassList, useStaffList } from "@/hooks/admin/useAdminQueries";
import { useListQuery } from "@/hooks/useApiQuery";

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

/** "America/Indiana/Knox" is labelled "Knox, Indiana" and described as "Americas". */
function toZoneOption(zone) {
  const [region, ...locations] = zone.replace(/_/g, " ").split("/");
  if (locations.length === 0) return { value: zone, label: region };
  return {
    value: zone,
    label: locations.reverse().join(", "),
    description: region === "America" ? "Americas" : region,
  };
}

export function useTimeZoneOptions(currentZone) {
  const { data: zones = [currentZone] } = useListQuery(ENDPOINTS.admin.timeZones);
  return zones.map(toZoneOption);
}
