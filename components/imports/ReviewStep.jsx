import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CountRows } from "@/components/imports/CountRows";
import { ReviewFooter } from "@/components/imports/ReviewFooter";
import { ChangeRow, LeaverRow, ProblemRow } from "@/components/imports/ReviewRows";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { QueryList } from "@/components/QueryList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useReviewList } from "@/hooks/imports/useReviewList";
import { formatCount, joinDetails } from "@/utils/formatText";

const ROW_COMPONENTS = {
  problems: ProblemRow,
  changes: ChangeRow,
  leavers: LeaverRow,
  excluded: ChangeRow,
};

function InvalidRowsNotice({ flow }) {
  const { problems, problem_count: problemCount } = flow.preview;
  const rowKeys = [
    ...new Set(
      problems
        .filter((problem) => problem.severity === "error" && problem.row_key)
        .map((problem) => problem.row_key),
    ),
  ];
  if (rowKeys.length === 0) return null;
  const overflowText =
    problemCount > problems.length
      ? ` These are the first ${problems.length} of ${problemCount} problems.`
      : "";
  return (
    <Notice
      title={`${formatCount(rowKeys.length, "row")} can't be imported`}
      message={`Correct the file and choose it again, or import the rest.${overflowText}`}
    >
      <Button
        label={`Leave out ${formatCount(rowKeys.length, "row")}`}
        variant="secondary"
        isCompact
        onPress={() => flow.setMembership("excluded_rows", rowKeys, true)}
      />
      <Button label="Choose again" variant="secondary" isCompact onPress={flow.pickFile} />
    </Notice>
  );
}

/** `leavers` are those that the search shows, so that one class can be ticked at a time. */
function LeaversNotice({ leavers, flow }) {
  const tickedIds = new Set(flow.options.leavers);
  const areAllTicked = leavers.every((student) => tickedIds.has(student.id));
  return (
    <Notice
      tone="info"
      message="These students aren't in the file. They stay unless you tick them as leavers."
    >
      <Button
        label={`${areAllTicked ? "Untick" : "Tick"} ${formatCount(leavers.length, "student")}`}
        disabled={leavers.length === 0}
        variant="secondary"
        isCompact
        onPress={() =>
          flow.setMembership(
            "leavers",
            leavers.map((student) => student.id),
            !areAllTicked,
          )
        }
      />
    </Notice>
  );
}

export function ReviewStep({ flow }) {
  const { preview } = flow;
  const { tabs, tab, setTab, items, search } = useReviewList(preview);
  const ItemRow = ROW_COMPONENTS[tab];

  const header = (
    <>
      <Card title={preview.has_changes ? "What will change" : "Nothing to change"}>
        <CountRows counts={preview.counts} />
        <AppText variant="caption" color="muted">
          {preview.has_changes
            ? "It is imported all together or not at all. Nobody is sent an e-mail."
            : "Importing this file would leave your roster as it is."}
        </AppText>
      </Card>
      <InvalidRowsNotice flow={flow} />
      {tabs.length > 1 && (
        <SegmentedControl label="Show" options={tabs} value={tab} onChange={setTab} />
      )}
      {tab === "leavers" && <LeaversNotice leavers={items} flow={flow} />}
    </>
  );

  return (
    <Screen
      title="Review"
      subtitle={joinDetails("Step 2 of 2", flow.fileName)}
      footer={<ReviewFooter flow={flow} />}
    >
      <QueryList
        query={{ data: items, refetch: flow.reloadPreview }}
        getKey={(item, index) => `${tab} ${index}`}
        renderItem={(item) => <ItemRow item={item} flow={flow} />}
        search={search}
        header={header}
        isGrouped
        bottomPadding={24}
      />
    </Screen>
  );
}
