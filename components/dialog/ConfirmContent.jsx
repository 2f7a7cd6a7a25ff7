import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Row } from "@/components/layout/Row";

/** Closes with true when confirmed, unless `onConfirm` decides otherwise. */
export function ConfirmContent({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onClose,
  onConfirm = () => onClose(true),
  children,
}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {Boolean(message) && <AppText>{message}</AppText>}
      {children}
      <Row>
        <Button label={cancelLabel} variant="secondary" onPress={onClose} style={styles.button} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  button: { flexGrow: 1 },
});
