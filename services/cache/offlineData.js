import { observeQuery } from "@/services/cache/observeQuery";
import {
  CLASSES_QUERY,
  getRegisterQuery,
  getRosterQuery,
  HOME_QUERY,
  PROFILE_QUERY,
  THREADS_QUERY,
} from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";
import { createRegisterKey } from "@/utils/registers";

/** Without this, a register that Home shows as done could open blank while offline. */
async function prefetchSavedRegisters(cache, assignedClass, date) {
  const ownPeriodIds = assignedClass.periods.map(({ id }) => id);
  if (assignedClass.takes_day_attendance) ownPeriodIds.push(null);

  for (const { period_id: periodId, saved_at: savedAt } of assignedClass.sessions) {
    if (!ownPeriodIds.includes(periodId)) continue;
    const query = getRegisterQuery(createRegisterKey(assignedClass.id, date, periodId));
    const register = await cache.read(query);
    if (register?.saved_at !== savedAt)
      await cache.queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }
}

/** Keeps only what the remaining classes need offline, since the network may fail before a refetch. */
async function purgeCache(cache) {
  const classIds = (await cache.read(CLASSES_QUERY))?.items.map(({ id }) => id) ?? [];
  const isVisible = ({ class_id: classId }) => classId === null || classIds.includes(classId);
  await cache.write(
    HOME_QUERY,
    (home) =>
      home && {
        ...home,
        classes: home.classes.filter(({ id }) => classIds.includes(id)),
        broadcasts: home.broadcasts.filter(isVisible),
      },
  );
  await cache.write(
    THREADS_QUERY,
    (page) => page && { ...page, items: page.items.filter(isVisible) },
  );
  await cache.purge([CLASSES_QUERY, HOME_QUERY, THREADS_QUERY, ...classIds.map(getRosterQuery)]);
}

/**
 * Keeps the timetable and rosters of all the teacher's classes on the device, and purges the cache when
 * a class or the admin flag is taken away. Returns a function that stops it.
 */
export function startOfflineDataSync({ cache, preferences, clearCachedFiles }) {
  const { queryClient } = cache;
  const rosterSubscriptions = new Map();

  async function handleGrants(preferenceKey, grants) {
    const previousGrants = preferences.get(preferenceKey) ?? [];
    if (previousGrants.join() === grants.join()) return;
    if (grants.some((grant) => !previousGrants.includes(grant))) cache.retryRefused();
    const isAccessLost = previousGrants.some((grant) => !grants.includes(grant));
    // The grants are recorded last, so a purge that is interrupted runs again at the next launch.
    if (isAccessLost) await Promise.allSettled([purgeCache(cache), clearCachedFiles()]);
    preferences.set(preferenceKey, grants).catch(ignoreError);
    if (isAccessLost) cache.invalidateAll();
  }

  function handleClasses({ items }) {
    const classIds = items.map((assignedClass) => assignedClass.id);
    for (const [classId, unsubscribe] of rosterSubscriptions) {
      if (classIds.includes(classId)) continue;
      unsubscribe();
      rosterSubscriptions.delete(classId);
    }
    for (const classId of classIds) {
      if (!rosterSubscriptions.has(classId))
        rosterSubscriptions.set(classId, observeQuery(queryClient, getRosterQuery(classId)));
    }
    handleGrants("knownClassIds", classIds);
  }

  const subscriptions = [
    observeQuery(queryClient, HOME_QUERY, ({ classes, today }) =>
      classes.forEach((assignedClass) => prefetchSavedRegisters(cache, assignedClass, today)),
    ),
    observeQuery(queryClient, CLASSES_QUERY, handleClasses),
    observeQuery(queryClient, PROFILE_QUERY, ({ user }) =>
      handleGrants("knownRoles", user.is_admin ? ["admin"] : []),
    ),
  ];
  return () =>
    [...subscriptions, ...rosterSubscriptions.values()].forEach((unsubscribe) => unsubscribe());
}
