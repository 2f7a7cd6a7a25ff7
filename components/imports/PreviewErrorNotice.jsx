import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";

export function PreviewErrorNotice({ flow }) {
  return (
    <Notice title="Your last change wasn't checked" message={flow.errorMessage}>
      <Button label="Retry" variant="secondary" isCompact onPress={flow.reloadPreview} />
    </Notice>
  );
}
