import { memo } from "react";
import { StyleSheet } from "react-native";
import { DateStepper } from "@/components/DateStepper";
import { Row } from "@/components/layout/Row";
import { SegmentedControl } from "@/components/SegmentedControl";

export const RegisterSelector = memo(function Selector({
  selection: { date, today, modes, mode, selectDate, selectMode },
}) {
  return (
    <Row>
      <DateStepper date={date} today={today} onChange={selectDate} />
      {mode && (
        <SegmentedControl
          label="Day or period"
          options={modes}
          value={mode.value}
          onChange={selectMode}
          style={styles.modes}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  modes: { flexGrow: 1, flexShrink: 1 },
});
