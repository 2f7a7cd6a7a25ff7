import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { UnsentDraftCard } from "@/components/profile/UnsentDraftCard";
import { UnsentItemCard } from "@/components/profile/UnsentItemCard";
import { StatusMessage } from "@/components/StatusMessage";
import { useUnsentWork } from "@/hooks/profile/useUnsentWork";

export function UnsentScreen() {
  const { itemRows, draftRows } = useUnsentWork();

  return (
    <Screen title="Not sent yet" offlineMessage="Waiting items will send when you reconnect">
      <ScrollBody>
        {itemRows.length === 0 && draftRows.length === 0 && (
          <StatusMessage
            icon="checkmark-done"
            message="All your registers and messages have been sent."
          />
        )}
        {itemRows.map((row) => (
          <UnsentItemCard key={row.item.id} {...row} />
        ))}
        {draftRows.map((row) => (
          <UnsentDraftCard key={row.draft.id} {...row} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
