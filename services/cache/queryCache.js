import { hashKey, QueryCache, QueryClient } from "@tanstack/react-query";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { MESSAGE_PAGE_SIZE } from "@/rules/chat";
import { DAY_MS, MINUTE_MS } from "@/rules/durations";
import { ignoreNotFound, isAccessError } from "@/services/errors";
import { createCacheStorage } from "@/services/storage/cacheStorage";

const MAX_STORED_AGE_MS = 90 * DAY_MS;
const STORED_PAGE_COUNT = 4;

// What a teacher needs to keep working offline.
const PINNED_KEY = /"(\/me\/\w+|\/threads|\/classes\/[\w-]+\/roster)"/;

const getStorageKey = ({ queryKey }) => `query-${hashKey(queryKey)}`;

const isRefused = (query) => isAccessError(query.state.error);

function trimForStorage(data) {
  if (data.pages)
    return {
      pages: data.pages.slice(0, STORED_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, STORED_PAGE_COUNT),
    };
  if (data.messages)
    return { messages: data.messages.slice(0, STORED_PAGE_COUNT * MESSAGE_PAGE_SIZE) };
  return data;
}

function serializeQuery({ state, ...query }) {
  const { data, dataUpdatedAt, errorUpdatedAt } = state;
  return JSON.stringify({
    ...query,
    state: { data: trimForStorage(data), dataUpdatedAt, errorUpdatedAt },
  });
}

/** One user's server data: in memory in `queryClient`, and on disk with one key per query. */
export function createQueryCache({ api, storage, prefix }) {
  const cacheStorage = createCacheStorage({
    storage,
    prefix,
    isPinned: (key) => PINNED_KEY.test(key),
  });
  const persister = createQueryPersister({
    storage: cacheStorage,
    prefix: "query",
    maxAge: MAX_STORED_AGE_MS,
    refetchOnRestore: "always",
    serialize: serializeQuery,
  });

  function dropForbiddenData(error, query) {
    if (!isAccessError(error)) return;
    query.setState({ data: undefined });
    cacheStorage.removeItem(getStorageKey(query));
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: dropForbiddenData }),
    defaultOptions: {
      queries: {
        queryFn: ({ queryKey: [path, params], pageParam }) =>
          api.get(path, { ...params, cursor: pageParam }),
        persister: persister.persisterFn,
        networkMode: "always",
        retry: false,
        staleTime: MINUTE_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });

  const ensureQuery = (queryOptions) =>
    queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(queryOptions));

  const deletedPaths = new Set();
  const isDeleted = ({ queryKey: [path] }) =>
    [...deletedPaths].some((deletedPath) => path.startsWith(deletedPath));

  /** Sends DELETE `path`. Its queries stop following changes first, since the event can precede the response. */
  async function deleteItem(path) {
    deletedPaths.add(path);
    try {
      // An earlier attempt whose response was lost may have deleted it.
      await api.delete(path).catch(ignoreNotFound);
    } catch (error) {
      deletedPaths.delete(path);
      throw error;
    }
    await queryClient.invalidateQueries({ predicate: isDeleted, refetchType: "none" });
  }

  async function invalidateMatching(matches) {
    const filters = { predicate: (query) => matches(query) && !isDeleted(query) };
    // A fetch already under way may predate the change, so it is repeated. Cancelling it instead
    // would starve a slow network.
    const fetchingQueries = queryClient
      .getQueryCache()
      .findAll({ ...filters, fetchStatus: "fetching" });
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    await queryClient.invalidateQueries(
      { predicate: (query) => fetchingQueries.includes(query) && !isRefused(query) },
      { cancelRefetch: false },
    );
  }

  /** The query's data from memory or disk, without a request. */
  async function read({ queryKey }) {
    const storedData =
      queryClient.getQueryData(queryKey) ?? (await persister.retrieveQuery(hashKey(queryKey)));
    return queryClient.getQueryData(queryKey) ?? storedData;
  }

  return {
    queryClient,
    read,
    freeSpace: cacheStorage.freeSpace,
    deleteItem,
    // A query that was answered 403 or 404 waits for `retryRefused`, a Retry button or a new screen.
    invalidateAll: () => invalidateMatching((query) => !isRefused(query)),
    invalidateTopics: (topics) =>
      invalidateMatching(
        (query) => !isRefused(query) && topics.some((topic) => query.meta.topics.includes(topic)),
      ),
    retryRefused: () => invalidateMatching(isRefused),

    /** Replaces the query's data in memory and on disk, unless `getNextData(current)` is undefined. */
    async write(queryOptions, getNextData) {
      const storedData = await read(queryOptions);
      const query = ensureQuery(queryOptions);
      const data = queryClient.setQueryData(
        queryOptions.queryKey,
        (current) => getNextData(current ?? storedData),
        // A local change makes the rest of the data no newer.
        { updatedAt: query.state.dataUpdatedAt || undefined },
      );
      if (data !== undefined) await persister.persistQuery(query);
    },

    /** Gives the query `data` that is refetched as soon as a screen uses it. */
    seed(queryOptions, data, updatedAt) {
      const query = ensureQuery(queryOptions);
      queryClient.setQueryData(queryOptions.queryKey, data, { updatedAt });
      queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
    },

    /** Drops all but `keptQueries` from disk, and all that is not in use from memory. */
    async purge(keptQueries) {
      await cacheStorage.clearExcept(keptQueries.map(getStorageKey));
      queryClient.removeQueries({ type: "inactive" });
    },

    async close() {
      await cacheStorage.close();
      queryClient.clear();
    },
  };
}
