import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { useProfile } from "@/contexts/SessionContext";
import { toSchoolDate, toSchoolTime } from "@/rules/schoolTime";

/** `{ now, today, time, utcOffsets }` at the school, updated every minute. */
export function useSchoolTime() {
  const minuteStartMs = useStore(useServices().clock.store, (state) => state.minuteStartMs);
  const utcOffsets = useProfile().school.utc_offsets;
  return useMemo(() => {
    const now = new Date(minuteStartMs);
    return {
      now,
      utcOffsets,
      today: toSchoolDate(utcOffsets, now),
      time: toSchoolTime(utcOffsets, now),
    };
  }, [minuteStartMs, utcOffsets]);
}
