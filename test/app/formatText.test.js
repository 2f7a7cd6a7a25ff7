import { getInitials, isRightToLeft, joinDetails } from "@/utils/formatText";

const ARABIC_NAME = "ليلى المنصور";

it.each([
  ["Zoë de la Cruz", "ZC"],
  [ARABIC_NAME, "ل"],
])("abbreviates %s as %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [`1. ${ARABIC_NAME} ok`, true],
  [`Mother of ${ARABIC_NAME}`, false],
  ["12:30", false],
])("takes the direction of %s from its first letter", (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

it("keeps details left to right after a right-to-left name", () => {
  expect(joinDetails(ARABIC_NAME, "5B")).toBe(`\u200E\u2068${ARABIC_NAME}\u2069 · 5B`);
});

it("joins a detail's count to its word with a no-break space", () => {
  expect(joinDetails("Day register", "1 absent")).toBe("Day register · 1\u00A0absent");
});
