import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { QueryList } from "@/components/QueryList";
import { ReportFilterCard } from "@/components/reports/ReportFilterCard";
import { ClassRow, RegisterRow, StudentRow } from "@/components/reports/ReportRows";
import { ReportSummaryCard } from "@/components/reports/ReportSummaryCard";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StatusMessage } from "@/components/StatusMessage";
import { useProfile } from "@/contexts/SessionContext";
import { useReport } from "@/hooks/reports/useReport";
import { useReportDownload } from "@/hooks/reports/useReportDownload";
import { LOW_ATTENDANCE_PERCENT } from "@/rules/reports";
import { joinDetails } from "@/utils/formatText";

const ROW_COMPONENTS = { class: ClassRow, student: StudentRow, register: RegisterRow };

function describeEmptyList({ hasMarks, view, mode }) {
  if (!hasMarks) return `No ${mode} registers were saved on these dates. Choose other dates.`;
  return view === "low"
    ? `Nobody is under ${LOW_ATTENDANCE_PERCENT}% on these dates.`
    : "Present and on time in every register on these dates.";
}

function describeScope(report, user) {
  const studentClasses = report.student_name && report.classes.map(({ label }) => label).join(", ");
  return joinDetails(
    report.class_label ?? studentClasses ?? "All classes",
    !user.is_admin && "Your registers",
  );
}

export function ReportScreen() {
  const {
    filter,
    report,
    view,
    viewOptions,
    rowType,
    listQuery,
    rows,
    search,
    setParams,
    openRow,
  } = useReport();
  const download = useReportDownload(filter);
  const { user } = useProfile();
  const hasMarks = report?.students.length > 0;
  const ReportRow = ROW_COMPONENTS[rowType];

  return (
    <Screen
      title={report?.student_name ?? "Reports"}
      isTitleUserText={Boolean(report?.student_name)}
      subtitle={report && describeScope(report, user)}
      updatedAt={listQuery.dataUpdatedAt}
      actions={
        <IconButton
          icon="download-outline"
          label="Download CSV"
          disabled={!hasMarks}
          isBusy={download.isPending}
          onPress={download.run}
        />
      }
    >
      <QueryList
        query={listQuery}
        items={rows ?? []}
        search={search}
        isGrouped
        bottomPadding={24}
        header={
          <>
            <Notice message={download.errorMessage} />
            <ReportFilterCard filter={filter} onChange={setParams} />
            {hasMarks && (
              <>
                <ReportSummaryCard report={report} />
                <SegmentedControl
                  label="List"
                  options={viewOptions}
                  value={view}
                  onChange={(nextView) => setParams({ view: nextView })}
                />
              </>
            )}
          </>
        }
        empty={
          <StatusMessage
            icon="bar-chart-outline"
            message={describeEmptyList({ hasMarks, view, mode: filter.mode })}
          />
        }
        renderItem={(row) => (
          <ReportRow row={row} isClassShown={!filter.class_id} onPress={() => openRow(row)} />
        )}
      />
    </Screen>
  );
}
