import { useOpenClassTab } from "@/hooks/useOpenClassTab";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { DAY_MODE } from "@/utils/registers";

export function useOpenRegister() {
  const openClassTab = useOpenClassTab();
  const { today } = useSchoolTime();

  return function openRegister(registerKey) {
    openClassTab("Attendance", registerKey.class_id, {
      // No date means today, so a screen left open overnight moves on by itself.
      date: registerKey.date === today ? undefined : registerKey.date,
      mode: registerKey.period_id ?? DAY_MODE,
    });
  };
}
