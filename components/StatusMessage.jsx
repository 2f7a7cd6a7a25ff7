import { Platform, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";

/** An empty or failed state: one sentence and the next action. */
export function StatusMessage({ icon, message, actionLabel, isBusy, onAction }) {
  return (
    <Card style={styles.card}>
      <Avatar icon={icon} />
      <AppText
        isCentered
        textBreakStrategy="balanced"
        lineBreakStrategyIOS="push-out"
        style={styles.message}
      >
        {message}
      </AppText>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} variant="secondary" isBusy={isBusy} onPress={onAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 28 },
  message: Platform.select({ web: { textWrap: "balance" }, default: {} }),
});
