import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Row";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Touchable } from "@/components/Touchable";
import { useDialogs } from "@/hooks/useDialogs";
import { IMPORT_FIELD_LABELS } from "@/rules/imports";
import { joinDetails } from "@/utils/formatText";

const UNMAPPED_LABEL = "Not imported";

function ColumnRow({ column: { header, samples, sensitive }, fieldLabel, onPress }) {
  if (sensitive)
    return <ListRow title={header} badge={<Badge label="Never imported" icon="lock-closed" />} />;
  return (
    <Touchable onPress={onPress} style={styles.column}>
      <Row isSpread>
        <AppText variant="strong">{header}</AppText>
        <Row>
          {fieldLabel ? (
            <Badge label={fieldLabel} tone="success" icon="checkmark" />
          ) : (
            <Badge label={UNMAPPED_LABEL} />
          )}
          <Icon name="chevron-down" size={20} color="muted" />
        </Row>
      </Row>
      <AppText variant="caption" color="muted" numberOfLines={2}>
        {joinDetails(...samples) || "Empty"}
      </AppText>
    </Touchable>
  );
}

/** `onChange` receives the changed entries of the `columns` option. */
export function ColumnsCard({ kind, columns, onChange }) {
  const { chooseOption } = useDialogs();
  const labels = IMPORT_FIELD_LABELS[kind];

  async function chooseField(column) {
    const field = await chooseOption({
      title: "What does this column hold?",
      value: column.field,
      options: [
        { value: null, label: UNMAPPED_LABEL },
        ...Object.entries(labels).map(([value, label]) => ({ value, label })),
      ],
    });
    if (field === undefined || field === column.field) return;
    onChange({
      ...(column.field && { [column.field]: null }),
      ...(field && { [field]: column.header }),
    });
  }

  return (
    <Card title="Columns">
      <AppText variant="caption" color="muted">
        Only the ticked columns are kept. Choose one to change what it holds.
      </AppText>
      <RowGroup>
        {columns.map((column) => (
          <ColumnRow
            key={column.header}
            column={column}
            fieldLabel={labels[column.field]}
            onPress={() => chooseField(column)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: 4, paddingVertical: 10 },
});
