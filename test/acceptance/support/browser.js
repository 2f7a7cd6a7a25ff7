import which from "which";

// The headless shell comes first because it runs the tests faster.
const BROWSER_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

// The phone is far from the test schools' time zone, so a date taken from the device shows up as wrong.
export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  timezoneId: "America/Los_Angeles",
};

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return { executablePath };
}
