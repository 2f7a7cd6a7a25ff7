import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { OptionRow } from "@/components/form/OptionRow";
import { Row } from "@/components/layout/Row";
import { ListRow } from "@/components/ListRow";
import { joinDetails } from "@/utils/formatText";

const SEVERITY_BADGES = {
  error: { label: "Needs fixing", tone: "danger", icon: "alert-circle" },
  held: { label: "Held back", tone: "warning", icon: "hand-left" },
  warning: { label: "Note", tone: "info", icon: "information-circle" },
};
const ACTION_LABELS = { added: "New", changed: "Changed", excluded: "Left out" };

/** A row key is "12", or "users.csv:12" for a row of a zip. */
function describeRows(rowKeys) {
  const [fileName, rowNumber] = rowKeys[0].split(":");
  if (rowNumber) return `${fileName}, row ${rowNumber}`;
  return `${rowKeys.length > 1 ? "Rows" : "Row"} ${rowKeys.join(", ")}`;
}

function ExclusionButton({ rowKeys, name, flow, variant = "text" }) {
  const isExcluded = flow.options.excluded_rows?.includes(rowKeys[0]);
  const action = isExcluded ? "Put back" : "Leave out";
  const label = name ? `${action} ${name}` : action;
  return (
    <Button
      label={label}
      aria-label={`${label} ${describeRows(rowKeys).toLowerCase()}`}
      style={name && styles.namedButton}
      variant={variant}
      isCompact
      onPress={() => flow.setMembership("excluded_rows", rowKeys, !isExcluded)}
    />
  );
}

export function ProblemRow({ item: problem, flow }) {
  const { severity, row_key: rowKey, name, column, value, message } = problem;
  return (
    <View style={styles.problem}>
      <Row isSpread>
        <AppText variant="strong">
          {rowKey ? joinDetails(describeRows([rowKey]), column) : "This file"}
        </AppText>
        <Badge {...SEVERITY_BADGES[severity]} />
      </Row>
      {Boolean(name || value) && <AppText>{joinDetails(name, value && `“${value}”`)}</AppText>}
      <AppText variant="caption" color="muted">
        {message}
        {severity === "held" && " If this is someone else, add them under Students."}
      </AppText>
      {Boolean(rowKey) && (
        <Row style={styles.actions}>
          <ExclusionButton rowKeys={[rowKey]} name={name} flow={flow} variant="secondary" />
          {severity === "held" && (
            <Button
              label="Import without them"
              variant="secondary"
              isCompact
              onPress={() => flow.setMembership("released_rows", [rowKey], true)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

export function ChangeRow({ item: change, flow }) {
  return (
    <ListRow
      title={change.title}
      subtitle={joinDetails(ACTION_LABELS[change.action], describeRows(change.row_keys))}
      trailing={<ExclusionButton rowKeys={change.row_keys} flow={flow} />}
    >
      {change.details.length > 0 && (
        <AppText variant="caption">{change.details.join("\n")}</AppText>
      )}
    </ListRow>
  );
}

export function LeaverRow({ item: student, flow }) {
  const isLeaver = Boolean(flow.options.leavers?.includes(student.id));
  return (
    <OptionRow
      option={{
        label: student.full_name,
        description: joinDetails(student.class_label, isLeaver ? "leaves today" : "stays"),
      }}
      role="checkbox"
      isSelected={isLeaver}
      onPress={() => flow.setMembership("leavers", [student.id], !isLeaver)}
    />
  );
}

const styles = StyleSheet.create({
  problem: { gap: 4, paddingVertical: 12 },
  actions: { marginTop: 4, flexWrap: "wrap" },
  namedButton: { flexShrink: 1 },
});
