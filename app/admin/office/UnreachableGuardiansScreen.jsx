import { StudentWithoutGuardianRow } from "@/components/families/StudentWithoutGuardianRow";
import { UnreachableGuardianRow } from "@/components/families/UnreachableGuardianRow";
import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useUnreachableGuardianList } from "@/hooks/admin/useAdminQueries";
import { useSearch } from "@/hooks/useSearch";

export function UnreachableGuardiansScreen({ navigation }) {
  const search = useSearch();
  const query = useUnreachableGuardianList(search.term);

  function renderItem(item) {
    const openForm = (params) =>
      navigation.navigate("AdminGuardianForm", { studentId: item.student_id, ...params });
    return item.unreachable_reason === "no_guardian" ? (
      <StudentWithoutGuardianRow item={item} onAddGuardian={() => openForm()} />
    ) : (
      <UnreachableGuardianRow guardian={item} onEdit={() => openForm({ id: item.id })} />
    );
  }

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
            message="Every student has a guardian. Every guardian has an e-mail address, and none is refused or unsubscribed."
          />
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
