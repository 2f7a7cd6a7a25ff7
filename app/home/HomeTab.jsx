import { AdminCards } from "@/components/home/AdminCards";
import { LatestBroadcastsCard } from "@/components/home/LatestBroadcastsCard";
import { ProfileButton } from "@/components/home/ProfileButton";
import { TodayClassesCard } from "@/components/home/TodayClassesCard";
import { UnreadChatCard } from "@/components/home/UnreadChatCard";
import { UnsentNotice } from "@/components/home/UnsentNotice";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { LinkCard } from "@/components/LinkCard";
import { NoClassesMessage } from "@/components/NoClassesMessage";
import { QueryView } from "@/components/QueryView";
import { useProfile } from "@/contexts/SessionContext";
import { useOpenRegister } from "@/hooks/attendance/useOpenRegister";
import { useOpenBroadcast } from "@/hooks/broadcasts/useOpenBroadcast";
import { useHome } from "@/hooks/home/useHome";
import { useIsOffline } from "@/hooks/useIsOffline";
import { formatDate } from "@/rules/schoolTime";

function getGreeting(time) {
  if (time < "12:00") return "Good morning";
  return time < "18:00" ? "Good afternoon" : "Good evening";
}

export function HomeTab({ navigation }) {
  const { query, schoolTime, classDays, nextClassDay, unsentItems, abandonedDrafts } = useHome();
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const openRegister = useOpenRegister();
  const openBroadcast = useOpenBroadcast(query.dataUpdatedAt);

  return (
    <Screen
      title={getGreeting(schoolTime.time)}
      subtitle={formatDate(schoolTime.today, "dddd D MMMM")}
      leading="none"
      updatedAt={query.dataUpdatedAt}
      actions={
        <ProfileButton name={user.display_name} onPress={() => navigation.navigate("Profile")} />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <UnsentNotice
          items={unsentItems}
          isOffline={isOffline}
          onOpen={() => navigation.navigate("Unsent")}
        />
        {abandonedDrafts.map((draft) => (
          <LinkCard
            key={draft.id}
            icon="alert"
            title={draft.title}
            subtitle="This register has marks that you didn't save"
            onPress={() => openRegister(draft.registerKey)}
          />
        ))}
        {user.is_admin && (
          <AdminCards onOpen={(screen) => navigation.navigate("Admin", { screen })} />
        )}
        <QueryView query={query}>
          {(home) => (
            <>
              {classDays.length === 0 && !user.is_admin && <NoClassesMessage />}
              {classDays.length > 0 && (
                <TodayClassesCard
                  classDays={classDays}
                  nextClassDay={nextClassDay}
                  onOpenRegister={openRegister}
                />
              )}
              <UnreadChatCard
                messageCount={home.unread_chat_count}
                familyCount={home.unread_family_count}
                onPress={() => navigation.navigate("Chat")}
              />
              <LatestBroadcastsCard
                broadcasts={home.broadcasts}
                onOpen={openBroadcast}
                onSeeAll={() => navigation.navigate("Broadcasts")}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
