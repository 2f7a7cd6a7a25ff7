import { useQuery } from "@tanstack/react-query";
import { useContacts } from "@/hooks/chat/useContacts";
import { useSearch } from "@/hooks/useSearch";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { useOutboxItems } from "@/hooks/useStoredRecords";
import { THREADS_QUERY } from "@/services/cache/queries";
import { matchesSearch } from "@/utils/formatText";

/** Threads with messages, led by those with a `queuedItem`, which the server may not know yet. */
export function useThreadList() {
  const query = useQuery(THREADS_QUERY);
  const search = useSearch();
  const { classesQuery } = useSelectedClass();
  const contacts = useContacts();
  const queuedItems = useOutboxItems((item) => item.kind === "message");
  const serverThreads = query.data?.items ?? [];

  const lastQueuedByGuardianId = new Map(
    queuedItems.map((item) => [item.payload.guardianId, item]),
  );
  const queuedThreads = [...lastQueuedByGuardianId]
    .reverse()
    .flatMap(([guardianId, queuedItem]) => {
      const thread =
        serverThreads.find((candidate) => candidate.guardian_id === guardianId) ??
        contacts.get(guardianId);
      return thread ? [{ ...thread, queuedItem }] : [];
    });
  const otherThreads = serverThreads.filter(
    (thread) => thread.last_message && !lastQueuedByGuardianId.has(thread.guardian_id),
  );

  const threads = [...queuedThreads, ...otherThreads].filter((thread) =>
    matchesSearch(
      `${thread.guardian_name} ${thread.student_name} ${thread.class_label}`,
      search.term,
    ),
  );
  return { query, search, threads, hasNoClasses: classesQuery.data?.items.length === 0 };
}
