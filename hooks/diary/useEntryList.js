import { useNavigation } from "@react-navigation/native";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { usePagedQuery } from "@/hooks/useApiQuery";
import { useOpenItem } from "@/hooks/useOpenItem";
import { useSearch } from "@/hooks/useSearch";

export function useEntryList(classId) {
  const navigation = useNavigation();
  const { createId } = useSession();
  const search = useSearch();
  const query = usePagedQuery(ENDPOINTS.diary, {
    params: { class_id: classId, search: search.term },
    topics: ["diary"],
  });
  const openItem = useOpenItem(query.dataUpdatedAt);

  function openEntry(entry) {
    const target =
      entry.status === "draft"
        ? { screen: "EntryEditor", params: { draftId: entry.id } }
        : { screen: "EntryDetail", params: { entryId: entry.id } };
    openItem({ item: entry, path: ENDPOINTS.entry(entry.id), ...target });
  }

  return {
    query,
    search,
    openEntry,
    openDraft: (draftId) => navigation.navigate("EntryEditor", { draftId }),
    addEntry: () => navigation.navigate("EntryEditor", { draftId: createId(), classId }),
  };
}
