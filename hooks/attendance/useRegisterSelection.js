import { useNavigation, useRoute } from "@react-navigation/native";
import { ENDPOINTS } from "@/config/endpoints";
import { useProfile } from "@/contexts/SessionContext";
import { useListQuery } from "@/hooks/useApiQuery";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useDraftRegisterKeys, useOutboxItems } from "@/hooks/useStoredRecords";
import { getPeriodsOnDate } from "@/rules/attendanceStatus";
import { DAY_MODE, formatRegisterName, isRegisterRecord } from "@/utils/registers";

/** The date and mode chosen on the Attendance tab. A mode's value is DAY_MODE or a period's id. */
export function useRegisterSelection(assignedClass) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { user } = useProfile();
  const { today } = useSchoolTime();
  const date = params?.date < today ? params.date : today;
  const { data: sessions = [] } = useListQuery(ENDPOINTS.attendanceSessions, {
    params: { class_id: assignedClass.id, date },
  });
  const localRegisterKeys = [
    ...useOutboxItems(isRegisterRecord).map((item) => item.payload.registerKey),
    ...useDraftRegisterKeys(),
  ];

  const candidates = [
    ...(assignedClass.takes_day_attendance
      ? [{ value: DAY_MODE, label: "Day", isOnTimetable: true }]
      : []),
    ...getPeriodsOnDate(assignedClass, date).map(({ id, index, subject }) => ({
      value: id,
      label: formatRegisterName({ period_index: index, subject }),
      isOnTimetable: true,
    })),
    // Marks stay readable after their period is moved, deleted or given to someone else.
    ...sessions
      .filter((session) => session.taken_by === user.id)
      .map((session) => ({
        value: session.period_id ?? DAY_MODE,
        label: session.period_id ? formatRegisterName(session) : "Day",
      })),
    ...localRegisterKeys
      .filter(
        (registerKey) => registerKey.class_id === assignedClass.id && registerKey.date === date,
      )
      .map((registerKey) => ({
        value: registerKey.period_id ?? DAY_MODE,
        label: registerKey.period_id ? "Removed period" : "Day",
      })),
  ];
  const modes = candidates.filter(
    (mode, index) => candidates.findIndex(({ value }) => value === mode.value) === index,
  );

  return {
    today,
    date,
    modes,
    mode: modes.find(({ value }) => value === params?.mode) ?? modes[0],
    selectDate: (nextDate) =>
      navigation.setParams({ date: nextDate === today ? undefined : nextDate }),
    selectMode: (mode) => navigation.setParams({ mode }),
  };
}
