import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";

/** The loading or error state of the `query` that a form or an editor starts from. */
export function PendingFormScreen({ title, query }) {
  return (
    <Screen title={title} leading="close" updatedAt={query.dataUpdatedAt}>
      <ScrollBody>
        <QueryView query={query} />
      </ScrollBody>
    </Screen>
  );
}
