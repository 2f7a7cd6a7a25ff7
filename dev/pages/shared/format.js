const DATE_OPTIONS = { weekday: "short", day: "numeric", month: "short" };

export function formatCalendarDate(date) {
  return new Date(date).toLocaleDateString("en-GB", { ...DATE_OPTIONS, timeZone: "UTC" });
}

export function formatInstant(instant, timeZone) {
  return new Date(instant).toLocaleString("en-GB", {
    ...DATE_OPTIONS,
    hour: "2-digit",
    minute: "2-digit",
    timeZone,
  });
}
