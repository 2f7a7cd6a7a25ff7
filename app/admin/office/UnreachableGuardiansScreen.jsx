import { UnreachableGuardianRow } from "@/components/families/UnreachableGuardianRow";
import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { usePagedQuery } from "@/hooks/useApiQuery";
import { useSearch } from "@/hooks/useSearch";

export function UnreachableGuardiansScreen({ navigation }) {
  const search = useSearch();
  const query = usePagedQuery(ENDPOINTS.admin.unreachableGuardians, {
    params: { search: search.term },
    topics: ["reachability"],
  });

  return (
    <Screen title="Cannot be reached" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        search={search}
        isGrouped
        bottomPadding={24}
        empty={
          <StatusMessage
            icon="mail-open-outline"
            message="Every guardian has an e-mail address, and none is refused or unsubscribed."
          />
        }
        renderItem={(guardian) => (
          <UnreachableGuardianRow
            guardian={guardian}
            onEdit={() =>
              navigation.navigate("AdminGuardianForm", {
                studentId: guardian.student_id,
                id: guardian.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
