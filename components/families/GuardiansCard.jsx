import { AppText } from "@/components/AppText";
import { CallButton } from "@/components/CallButton";
import { Card } from "@/components/Card";
import { ChatButton } from "@/components/families/ChatButton";
import { ContactWarning } from "@/components/families/ContactWarning";
import { RowActions } from "@/components/families/RowActions";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { joinDetails } from "@/utils/formatText";

export function GuardiansCard({ guardians, entryCount, onChat }) {
  if (guardians.length === 0) {
    return (
      <Card title="Guardians">
        <AppText color="muted">No guardian on record. Your school admin can add one.</AppText>
      </Card>
    );
  }
  return (
    <Card title="Guardians">
      <RowGroup>
        {guardians.map((guardian) => (
          <ListRow
            key={guardian.id}
            title={guardian.name}
            subtitle={joinDetails(
              guardian.relation,
              entryCount > 0 && `saw ${guardian.seen_count} of ${entryCount}`,
            )}
            trailing={
              <RowActions>
                <CallButton name={guardian.name} phone={guardian.phone} />
                <ChatButton guardian={guardian} onPress={() => onChat(guardian.id)} />
              </RowActions>
            }
          >
            {Boolean(guardian.phone) && (
              <AppText variant="caption" color="muted" selectable>
                {guardian.phone}
              </AppText>
            )}
            <ContactWarning guardian={guardian} />
          </ListRow>
        ))}
      </RowGroup>
    </Card>
  );
}
