import { defineQuery } from "@/services/cache/queries";

// The refetch after a write can fail, so the write's own result goes into the cache first.
// A post is an entry, activity or broadcast, and `path` is that of its paged lists.

function updatePages(cache, keyPrefix, getNextPages) {
  const queries = cache.queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
  const getNextData = (data) => data && { ...data, pages: getNextPages(data.pages) };
  return Promise.all(queries.map(({ queryKey }) => cache.write({ queryKey }, getNextData)));
}

function updateLists(cache, path, getNextItems) {
  return updatePages(cache, [path], (pages) =>
    pages.map((page) => ({ ...page, items: getNextItems(page.items) })),
  );
}

/** Puts `post` first in the list with `params`, unless a refetch has already added it. */
export function addCachedPost(cache, path, post, params) {
  return updatePages(cache, [path, { ...params, search: "" }], (pages) => {
    if (pages.some(({ items }) => items.some(({ id }) => id === post.id))) return pages;
    const [firstPage, ...laterPages] = pages;
    return [{ ...firstPage, items: [post, ...firstPage.items] }, ...laterPages];
  });
}

export async function replaceCachedPost(cache, path, post) {
  await cache.write(defineQuery(`${path}/${post.id}`), () => post);
  await updateLists(cache, path, (items) =>
    items.map((item) => (item.id === post.id ? post : item)),
  );
}

export function removeCachedPost(cache, path, postId) {
  return updateLists(cache, path, (items) => items.filter(({ id }) => id !== postId));
}
