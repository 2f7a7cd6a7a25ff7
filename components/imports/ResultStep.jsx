import { useNavigation } from "@react-navigation/native";
import { InviteAllNotice } from "@/components/admin/Invitations";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { CountRows } from "@/components/imports/CountRows";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { ENDPOINTS } from "@/config/endpoints";
import { useListQuery } from "@/hooks/useApiQuery";

export function ResultStep({ flow }) {
  const navigation = useNavigation();
  const { data: allStaff = [] } = useListQuery(ENDPOINTS.admin.staff);
  return (
    <Screen title="Imported">
      <ScrollBody>
        <Card
          title="Your roster is updated"
          action={<Icon name="checkmark-circle" size={28} color="success" />}
        >
          <CountRows counts={flow.result.counts} />
        </Card>
        <InviteAllNotice
          uninvitedCount={allStaff.filter((staff) => staff.active && !staff.invited_at).length}
        />
        <Button
          label="Import another file"
          icon="document-attach-outline"
          onPress={flow.pickFile}
        />
        <Button
          label="See the classes"
          variant="secondary"
          onPress={() => navigation.navigate("AdminClasses")}
        />
      </ScrollBody>
    </Screen>
  );
}
