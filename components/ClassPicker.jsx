import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { usePalette } from "@/contexts/PaletteContext";
import { useDialogs } from "@/hooks/useDialogs";
import { formatCount, joinDetails } from "@/utils/formatText";

function toClassOption(assignedClass) {
  const subjects = [...new Set(assignedClass.periods.map((period) => period.subject))].join(", ");
  return {
    value: assignedClass.id,
    label: assignedClass.label,
    description: joinDetails(
      assignedClass.is_cover && "Cover",
      assignedClass.role === "class" ? "Class teacher" : subjects,
      formatCount(assignedClass.student_count, "student"),
    ),
  };
}

export function ClassPicker({ classes, value, onChange }) {
  const palette = usePalette();
  const { chooseOption } = useDialogs();
  const label = classes.find(({ id }) => id === value)?.label ?? "Class";

  async function openSheet() {
    const classId = await chooseOption({
      title: "Choose a class",
      options: classes.map(toClassOption),
      value,
    });
    if (classId) onChange(classId);
  }

  return (
    <Touchable
      aria-label={`Class ${label}, change class`}
      onPress={openSheet}
      style={[styles.picker, { backgroundColor: palette.card }]}
    >
      <AppText variant="bold" color="link" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} color="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "32%",
    paddingHorizontal: 14,
    borderRadius: 24,
  },
});
