import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { ListRow } from "@/components/ListRow";
import { NotificationsCard } from "@/components/profile/NotificationsCard";
import { RowGroup } from "@/components/RowGroup";
import { useProfile } from "@/contexts/SessionContext";
import { useNotificationSettings } from "@/hooks/profile/useNotificationSettings";
import { useSignOut } from "@/hooks/profile/useSignOut";

export function ProfileScreen({ navigation }) {
  const { user, school } = useProfile();
  const notificationSettings = useNotificationSettings();
  const signOut = useSignOut();

  return (
    <Screen title="Profile">
      <ScrollBody>
        <Card>
          <RowGroup>
            <ListRow
              leading={<Avatar name={user.display_name} />}
              title={user.display_name}
              titleVariant="headline"
              subtitle={school.name}
              badge={user.is_admin && <Badge label="Admin" tone="info" />}
            >
              <AppText variant="caption" color="muted">
                {user.email}
              </AppText>
            </ListRow>
          </RowGroup>
        </Card>
        <NotificationsCard {...notificationSettings} />
        <Card>
          <RowGroup>
            <ListRow title="Not sent yet" onPress={() => navigation.navigate("Unsent")} />
            <ListRow
              title="Change password"
              onPress={() => navigation.navigate("ChangePassword")}
            />
            <ListRow title="Privacy" onPress={() => navigation.navigate("Privacy")} />
          </RowGroup>
        </Card>
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          isBusy={signOut.isPending}
          onPress={signOut.run}
        />
      </ScrollBody>
    </Screen>
  );
}
