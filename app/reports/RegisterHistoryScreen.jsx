import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { RevisionCard } from "@/components/reports/RevisionCard";
import { useRegisterHistory } from "@/hooks/reports/useRegisterHistory";
import { formatDate } from "@/rules/schoolTime";
import { joinDetails } from "@/utils/formatText";
import { formatRegisterName } from "@/utils/registers";

export function RegisterHistoryScreen({ route: { params } }) {
  const query = useRegisterHistory(params.registerId);
  const register = query.data;
  const revisions = register?.revisions ?? [];

  return (
    <Screen
      title="Register history"
      subtitle={
        register &&
        joinDetails(
          register.class_label,
          formatRegisterName(register),
          formatDate(register.date, "ddd D MMM YYYY"),
        )
      }
      updatedAt={query.dataUpdatedAt}
    >
      <QueryList
        query={query}
        items={revisions}
        getKey={(revision) => revision.saved_at}
        renderItem={(revision, index) => (
          <RevisionCard
            revision={revision}
            isCurrent={index === 0}
            isFirst={index === revisions.length - 1}
          />
        )}
      />
    </Screen>
  );
}
