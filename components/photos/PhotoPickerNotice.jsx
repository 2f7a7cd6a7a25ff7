import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";

export function PhotoPickerNotice({ picker }) {
  return (
    <Notice message={picker.errorMessage}>
      {picker.isPermissionDenied && (
        <Button
          label="Open Settings"
          variant="secondary"
          isCompact
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
