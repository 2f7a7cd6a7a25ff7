import { useNavigation, useRoute } from "@react-navigation/native";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { usePagedQuery } from "@/hooks/useApiQuery";
import { useOpenItem } from "@/hooks/useOpenItem";
import { useSearch } from "@/hooks/useSearch";

export function useActivityList(classId) {
  const navigation = useNavigation();
  const when = useRoute().params?.when === "past" ? "past" : "upcoming";
  const { createId } = useSession();
  const search = useSearch();
  const query = usePagedQuery(ENDPOINTS.activities, {
    params: { class_id: classId, when, search: search.term },
    topics: ["activities"],
  });
  const openItem = useOpenItem(query.dataUpdatedAt);

  return {
    query,
    search,
    when,
    selectWhen: (value) => navigation.setParams({ when: value }),
    openActivity: (activity) =>
      openItem({
        item: activity,
        path: ENDPOINTS.activity(activity.id),
        screen: "ActivityDetail",
        params: { activityId: activity.id },
      }),
    openDraft: (draftId) => navigation.navigate("ActivityEditor", { draftId }),
    addActivity: () => navigation.navigate("ActivityEditor", { draftId: createId(), classId }),
  };
}
