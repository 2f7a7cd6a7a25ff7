import { Avatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useSearch } from "@/hooks/useSearch";
import { formatFullDate } from "@/rules/schoolTime";
import { joinDetails, matchesSearch } from "@/utils/formatText";

/** Everyone who was ever in the archived class that `query` loads. */
export function ArchivedRoster({ query, header }) {
  const search = useSearch();
  const enrolments = query.data?.enrolments ?? [];
  return (
    <QueryList
      query={query}
      items={enrolments.filter((enrolment) => matchesSearch(enrolment.full_name, search.term))}
      search={search}
      header={header}
      isGrouped
      bottomPadding={24}
      empty={<StatusMessage icon="people-outline" message="This class had no students." />}
      renderItem={(enrolment) => (
        <ListRow
          leading={<Avatar name={enrolment.full_name} />}
          title={enrolment.full_name}
          subtitle={joinDetails(
            `No. ${enrolment.roll_no}`,
            `${formatFullDate(enrolment.starts_on)} – ${formatFullDate(enrolment.ends_on)}`,
          )}
        />
      )}
    />
  );
}
