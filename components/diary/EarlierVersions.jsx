import { useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { ENDPOINTS } from "@/config/endpoints";
import { useListQuery } from "@/hooks/useApiQuery";
import { formatDayAndTime } from "@/utils/formatDates";

export function EarlierVersions({ entryId, schoolTime }) {
  const [isShown, setIsShown] = useState(false);
  const query = useListQuery(ENDPOINTS.entryRevisions(entryId), {
    topics: ["diary"],
    enabled: isShown,
  });
  return (
    <>
      <Button
        label={isShown ? "Hide earlier text" : "Show earlier text"}
        variant="text"
        isCompact
        aria-expanded={isShown}
        onPress={() => setIsShown(!isShown)}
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
