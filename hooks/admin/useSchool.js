import { useQuery } from "@tanstack/react-query";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { defineQuery } from "@/services/cache/queries";

const SCHOOL_QUERY = defineQuery(ENDPOINTS.admin.school);

export function useUpdateSchool() {
  const { api, cache } = useSession();

  return async function updateSchool(changes) {
    const school = await api.patch(ENDPOINTS.admin.school, changes);
    await cache.write(SCHOOL_QUERY, () => school);
    cache.invalidateTopics(["roster"]);
  };
}

export function useSchool() {
  return { schoolQuery: useQuery(SCHOOL_QUERY), updateSchool: useUpdateSchool() };
}
