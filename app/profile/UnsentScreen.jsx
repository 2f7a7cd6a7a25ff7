import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { UnsentItemCard } from "@/components/profile/UnsentItemCard";
import { StatusMessage } from "@/components/StatusMessage";
import { useOpenRegister } from "@/hooks/attendance/useOpenRegister";
import { useOutboxActions } from "@/hooks/useOutboxActions";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { useOutboxItems } from "@/hooks/useStoredRecords";

export function UnsentScreen({ navigation }) {
  const items = useOutboxItems();
  const schoolTime = useSchoolTime();
  const { classes } = useSelectedClass();
  const openRegister = useOpenRegister();
  const { retryItem, discardItem } = useOutboxActions();

  const canOpenItem = ({ kind, payload }) =>
    kind !== "register" || classes.some(({ id }) => id === payload.registerKey.class_id);

  function openItem({ kind, payload }) {
    if (kind === "register") openRegister(payload.registerKey);
    else navigation.navigate("Thread", { guardianId: payload.guardianId });
  }

  return (
    <Screen title="Not sent yet" offlineMessage="Waiting items will send when you reconnect">
      <ScrollBody>
        {items.length === 0 && (
          <StatusMessage
            icon="checkmark-done"
            message="All your registers and messages have been sent."
          />
        )}
        {items.map((item) => (
          <UnsentItemCard
            key={item.id}
            item={item}
            schoolTime={schoolTime}
            onOpen={canOpenItem(item) ? () => openItem(item) : null}
            onRetry={() => retryItem(item)}
            onDiscard={() => discardItem(item)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
