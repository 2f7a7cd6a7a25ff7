import { useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { ArchivedActivities, ArchivedDiary } from "@/components/records/ArchivedPosts";
import { ArchivedRoster } from "@/components/records/ArchivedRoster";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecord } from "@/hooks/records/useRecordQueries";
import { formatFullDate } from "@/rules/schoolTime";

const SECTION_OPTIONS = [
  { value: "roster", label: "Students" },
  { value: "diary", label: "Diary" },
  { value: "activities", label: "Activities" },
];

export function ArchivedClassScreen({ route }) {
  const { classId } = route.params;
  const query = useRecord(ENDPOINTS.admin.archivedClass(classId));
  const [section, setSection] = useState("roster");
  const header = (
    <SegmentedControl
      label="Show"
      options={SECTION_OPTIONS}
      value={section}
      onChange={setSection}
    />
  );

  return (
    <Screen
      title={query.data?.label ?? "Archived class"}
      subtitle={query.data && `Archived · ended ${formatFullDate(query.data.archived_on)}`}
      isTitleUserText
      offlineMessage="Archived classes need a connection"
    >
      {section === "roster" && <ArchivedRoster query={query} header={header} />}
      {section === "diary" && <ArchivedDiary classId={classId} header={header} />}
      {section === "activities" && <ArchivedActivities classId={classId} header={header} />}
    </Screen>
  );
}
