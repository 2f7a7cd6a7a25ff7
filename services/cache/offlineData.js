import { observeQuery } from "@/services/cache/observeQuery";
import { CLASSES_QUERY, getRosterQuery, HOME_QUERY, PROFILE_QUERY } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";

/**
 * Keeps the timetable and rosters of all the teacher's classes on the device, and purges the cache when
 * a class or the admin flag is taken away. Returns a function that stops it.
 */
export function startOfflineDataSync({ cache, preferences, clearImageCache }) {
  const { queryClient } = cache;
  const rosterSubscriptions = new Map();

  async function purgeIfAccessLost(preferenceKey, grants) {
    const previousGrants = preferences.get(preferenceKey) ?? [];
    if (previousGrants.join() === grants.join()) return;
    const isAccessLost = previousGrants.some((grant) => !grants.includes(grant));
    await Promise.all([
      preferences.set(preferenceKey, grants),
      ...(isAccessLost ? [cache.purge(), clearImageCache()] : []),
    ]).catch(ignoreError);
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
    purgeIfAccessLost("knownClassIds", classIds);
  }

  const subscriptions = [
    observeQuery(queryClient, HOME_QUERY),
    observeQuery(queryClient, CLASSES_QUERY, handleClasses),
    observeQuery(queryClient, PROFILE_QUERY, ({ user }) =>
      purgeIfAccessLost("knownRoles", user.is_admin ? ["admin"] : []),
    ),
  ];
  return () =>
    [...subscriptions, ...rosterSubscriptions.values()].forEach((unsubscribe) => unsubscribe());
}
