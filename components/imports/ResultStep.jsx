import { useNavigation } from "@react-navigation/native";
import { InviteAllNotice } from "@/components/admin/Invitations";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { CountRows } from "@/components/imports/CountRows";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";

export function ResultStep({ flow }) {
  const navigation = useNavigation();
  return (
    <Screen title="Imported">
      <ScrollBody>
        <Card
          title="Your roster is updated"
          action={<Icon name="checkmark-circle" size={28} color="success" />}
        >
          <CountRows counts={flow.result.counts} />
        </Card>
        <InviteAllNotice />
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
