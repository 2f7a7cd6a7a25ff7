export const ATTENDANCE_TONES = {
  present: "success",
  absent: "danger",
  late: "warning",
  excused: "info",
};
