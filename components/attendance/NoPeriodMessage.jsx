import { StatusMessage } from "@/components/StatusMessage";
import { useOpenRegister } from "@/hooks/attendance/useOpenRegister";
import { useClassDays } from "@/hooks/home/useClassDays";

export function NoPeriodMessage({ classLabel }) {
  const { nextClassDay } = useClassDays();
  const openRegister = useOpenRegister();
  return (
    <StatusMessage
      icon="calendar-outline"
      message={`You have no period with ${classLabel} on this day. Choose another day or class.`}
      actionLabel={nextClassDay && `Take attendance for ${nextClassDay.label}`}
      onAction={() => openRegister(nextClassDay.registerKey)}
    />
  );
}
