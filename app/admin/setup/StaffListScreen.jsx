import { InviteAllNotice } from "@/components/admin/Invitations";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { useStaffList } from "@/hooks/admin/useAdminQueries";
import { useSearch } from "@/hooks/useSearch";
import { matchesSearch } from "@/utils/formatText";

function renderStaffBadge(staff) {
  if (!staff.active) return <Badge label="Deactivated" />;
  if (!staff.invited_at) return <Badge label="Not invited" tone="danger" />;
  if (!staff.has_password) return <Badge label="Invited" tone="warning" />;
  return staff.is_admin ? <Badge label="Admin" tone="info" /> : null;
}

export function StaffListScreen({ navigation }) {
  const query = useStaffList();
  const search = useSearch();

  return (
    <Screen
      title="Staff"
      updatedAt={query.dataUpdatedAt}
      addAction={{ label: "Invite staff", onPress: () => navigation.navigate("AdminStaffForm") }}
    >
      <QueryList
        query={query}
        items={query.data?.filter((staff) =>
          matchesSearch(`${staff.display_name} ${staff.email}`, search.term),
        )}
        search={search}
        isGrouped
        header={<InviteAllNotice />}
        renderItem={(staff) => (
          <ListRow
            leading={<Avatar name={staff.display_name} />}
            title={staff.display_name}
            subtitle={staff.email}
            badge={renderStaffBadge(staff)}
            onPress={() => navigation.navigate("AdminStaffForm", { id: staff.id })}
          />
        )}
      />
    </Screen>
  );
}
