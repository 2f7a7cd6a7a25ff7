import { Avatar } from "@/components/Avatar";
import { ClassScope } from "@/components/layout/ClassScope";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useNewChat } from "@/hooks/chat/useNewChat";

function StudentChooser({ assignedClass, screenProps }) {
  const { query, search, students, chooseGuardian } = useNewChat(assignedClass.id);
  return (
    <Screen {...screenProps} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        items={students}
        search={search}
        isGrouped
        bottomPadding={24}
        empty={
          <StatusMessage
            icon="people-outline"
            message={`${assignedClass.label} has no students yet. Your school admin can add them.`}
          />
        }
        renderItem={(student) => (
          <ListRow
            leading={<Avatar name={student.fullName} />}
            title={student.fullName}
            subtitle={
              student.guardians.map((guardian) => guardian.name).join(", ") ||
              "No guardian on record"
            }
            onPress={student.guardians.length > 0 ? () => chooseGuardian(student) : undefined}
          />
        )}
      />
    </Screen>
  );
}

export function NewChatScreen() {
  return <ClassScope title="New chat" leading="back" component={StudentChooser} />;
}
