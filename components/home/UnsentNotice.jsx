import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { MINUTE_MS } from "@/rules/durations";
import { formatCount } from "@/utils/formatText";

export function UnsentNotice({ items, isOffline, onOpen }) {
  const { now } = useSchoolTime();
  const refusedCount = items.filter((item) => item.state !== "waiting").length;
  // While online, an item that has only just been queued is already on its way.
  const isDelayed = items.some((item) => isOffline || now - item.queuedAt > MINUTE_MS);
  if (refusedCount === 0 && !isDelayed) return null;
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
