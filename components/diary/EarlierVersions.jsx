import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { useEarlierVersions } from "@/hooks/diary/useEarlierVersions";
import { formatDayAndTime } from "@/utils/formatDates";

export function EarlierVersions({ entryId, schoolTime }) {
  const { query, isShown, toggleShown } = useEarlierVersions(entryId);
  return (
    <>
      <Button
        label={isShown ? "Hide earlier text" : "Show earlier text"}
        variant="text"
        isCompact
        aria-expanded={isShown}
        onPress={toggleShown}
      />
      {isShown && (
        <QueryView query={query}>
          {(revisions) => (
            <RowGroup>
              {revisions.map((revision, index) => (
                <ListRow
                  key={index}
                  title={revision.title}
                  subtitle={`Replaced ${formatDayAndTime(revision.replaced_at, schoolTime)}`}
                >
                  <AppText color="muted">{revision.body}</AppText>
                </ListRow>
              ))}
            </RowGroup>
          )}
        </QueryView>
      )}
    </>
  );
}
