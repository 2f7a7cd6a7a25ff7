import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { ATTENDANCE_TONES } from "@/constants/attendanceTones";
import { CONTROL_RADIUS, LONG_NAME_LENGTH } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useEditedMark } from "@/hooks/attendance/useUnsavedMarks";
import { ATTENDANCE_STATUSES } from "@/rules/attendance";
import { capitalize } from "@/utils/formatText";

// Below this window width, the roll number and part of the padding give way to the name.
const NARROW_WINDOW_WIDTH = 360;
const MIN_STUDENT_WIDTH = 108;
const NARROW_MIN_STUDENT_WIDTH = 80;
const LONG_NAME_MIN_STUDENT_WIDTH = 200;

function getMinStudentWidth(fullName, isNarrow) {
  if (fullName.length > LONG_NAME_LENGTH) return LONG_NAME_MIN_STUDENT_WIDTH;
  return isNarrow ? NARROW_MIN_STUDENT_WIDTH : MIN_STUDENT_WIDTH;
}

export function StudentMarkRow({ registerId, savedMark, isReadOnly, onEditMarks, onEditNote }) {
  const {
    student_id: studentId,
    roll_no: rollNo,
    full_name: fullName,
    status,
    note,
  } = useEditedMark(registerId, savedMark);
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const minStudentWidth = getMinStudentWidth(fullName, isNarrow) * fontScale;
  const suggestsNote = !note && !isReadOnly && Boolean(status) && status !== "present";
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <Touchable
        aria-label={`Note for ${fullName}${note ? `: ${note}` : ""}`}
        disabled={isReadOnly}
        onPress={() => onEditNote(studentId, fullName, note)}
        style={[styles.student, { flexBasis: minStudentWidth }]}
      >
        {!isNarrow && (
          <AppText variant="caption" color="muted" style={styles.rollNo}>
            {rollNo}
          </AppText>
        )}
        <View style={styles.name}>
          <AppText variant="strong" style={isNarrow && styles.narrowName}>
            {fullName}
          </AppText>
          {rollNo === null && (
            <AppText variant="footnote" color="muted">
              No longer in this class
            </AppText>
          )}
          {(Boolean(note) || suggestsNote) && (
            <AppText variant="footnote" color={note ? "muted" : "link"}>
              {note ?? "Add a note"}
            </AppText>
          )}
        </View>
      </Touchable>
      <View role="radiogroup" aria-label={fullName} style={styles.toggles}>
        {ATTENDANCE_STATUSES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${capitalize(option)}, ${fullName}`}
            aria-checked={option === status}
            disabled={isReadOnly}
            isTabStop={option === (status ?? ATTENDANCE_STATUSES[0])}
            selectsOnArrow
            onPress={() => onEditMarks([studentId], { status: option })}
            style={[
              styles.toggle,
              !isReadOnly && { backgroundColor: palette.paper },
              option === status && { backgroundColor: palette[ATTENDANCE_TONES[option]] },
            ]}
          >
            <AppText variant="button" color={option === status ? "card" : "muted"}>
              {option[0].toUpperCase()}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
    paddingVertical: 6,
  },
  narrowRow: { marginLeft: -4, marginRight: -8 },
  student: {
    flexDirection: "row",
    alignItems: "center",
    // Takes the spare width, so the toggles stretch only on a line of their own.
    flexGrow: 100,
    flexShrink: 1,
    gap: 4,
  },
  rollNo: { minWidth: 18, flexShrink: 0 },
  name: { flex: 1 },
  narrowName: { fontSize: 14, lineHeight: 18 },
  toggles: { flexDirection: "row", flexGrow: 1, gap: 2 },
  toggle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CONTROL_RADIUS,
  },
});
