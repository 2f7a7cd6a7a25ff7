import { AppText } from "@/components/AppText";
import { BroadcastRow } from "@/components/broadcasts/BroadcastRow";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { RowGroup } from "@/components/RowGroup";

export function LatestBroadcastsCard({ broadcasts, onOpen, onSeeAll }) {
  return (
    <Card
      title="Broadcasts"
      action={<Button label="See all" variant="text" isCompact onPress={onSeeAll} />}
    >
      {broadcasts.length === 0 ? (
        <AppText color="muted">School and class announcements will appear here.</AppText>
      ) : (
        <RowGroup>
          {broadcasts.map((broadcast) => (
            <BroadcastRow
              key={broadcast.id}
              broadcast={broadcast}
              onPress={() => onOpen(broadcast)}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}
