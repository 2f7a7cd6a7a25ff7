import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { formatCount } from "@/utils/formatText";

export function UnsentNotice({ items, isOffline, onOpen }) {
  const refusedCount = items.filter((item) => item.state !== "waiting").length;
  // While online, a waiting item is already on its way.
  if (refusedCount === 0 && (items.length === 0 || !isOffline)) return null;
  return (
    <Notice
      tone={refusedCount > 0 ? "danger" : "info"}
      message={
        refusedCount > 0
          ? `${formatCount(refusedCount, "item")} couldn't be sent`
          : `${formatCount(items.length, "item")} saved on this device, waiting to send`
      }
    >
      <Button label="See what hasn't been sent" variant="secondary" isCompact onPress={onOpen} />
    </Notice>
  );
}
