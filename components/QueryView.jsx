import { ActivityIndicator, StyleSheet } from "react-native";
import { StatusMessage } from "@/components/StatusMessage";
import { usePalette } from "@/contexts/PaletteContext";
import { getErrorMessage, NetworkError } from "@/services/errors";

export function Spinner() {
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().link}
      aria-label="Loading"
      style={styles.spinner}
    />
  );
}

/** Renders `children(data)` whenever `query` has data, even stale; otherwise its loading or error state. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Spinner />;
  return (
    <StatusMessage
      icon={query.error instanceof NetworkError ? "cloud-offline-outline" : "alert-circle-outline"}
      message={getErrorMessage(query.error)}
      actionLabel={query.error.status !== 404 && "Retry"}
      onAction={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 32 },
});
