import { ENDPOINTS } from "@/config/endpoints";

/**
 * TanStack Query options for GET `path` with `params`. The query refetches when a change names one of
 * its `topics`. A "roster" change refetches everything, since it can change who sees what.
 */
export function defineQuery(path, { params = {}, topics = [] } = {}) {
  return { queryKey: [path, params], meta: { topics: ["roster", ...topics] } };
}

/** Query options for data that is neither stored on disk nor kept once its screen closes. */
export const UNCACHED = { persister: undefined, gcTime: 0 };

export const PROFILE_QUERY = defineQuery(ENDPOINTS.profile, { topics: ["profile"] });
export const CLASSES_QUERY = defineQuery(ENDPOINTS.classes);
export const HOME_QUERY = defineQuery(ENDPOINTS.home, {
  topics: ["attendance", "broadcasts", "threads"],
});
export const THREADS_QUERY = defineQuery(ENDPOINTS.threads, { topics: ["threads"] });

export function getRosterQuery(classId) {
  return defineQuery(ENDPOINTS.roster(classId));
}

/** `registerKey` is `{ class_id, date, mode, period_id }`. */
export function getRegisterQuery(registerKey) {
  return defineQuery(ENDPOINTS.attendance, { params: registerKey, topics: ["attendance"] });
}
