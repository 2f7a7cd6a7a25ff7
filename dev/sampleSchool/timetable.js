import { CLASSES, MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME, pickCyclically } from "./people.js";

const PERIOD_SLOTS = [
  { index: 1, starts: "08:45", ends: "09:30", subjects: ["English"] },
  { index: 2, starts: "09:35", ends: "10:20", subjects: ["Science", "Reading"] },
  { index: 3, starts: "10:30", ends: "11:15", subjects: ["History", "Geography", "French"] },
  { index: 4, starts: "11:20", ends: "12:05", subjects: ["Maths"] },
  { index: 5, starts: "13:10", ends: "13:55", subjects: ["Art", "PE", "Computing"] },
];

// By class label and period index. While 5B's teacher takes Maths elsewhere, that class's teacher takes 5B.
const PERIOD_OVERRIDES = {
  "5B": {
    2: { teacherName: "Priya Raman" },
    3: { teacherName: "Callum Fraser" },
    5: { teacherName: "Priya Raman" },
  },
  "6A": {
    2: { teacherName: MATHS_TEACHER_NAME, subject: "Maths" },
    4: { subject: "Science" },
    5: { teacherName: MATHS_TEACHER_NAME, subject: "Maths" },
  },
  "4C": { 3: { teacherName: MATHS_TEACHER_NAME, subject: "Maths" }, 4: { subject: "Geography" } },
};

const WORKDAY_COUNT = 5;

/** Music is in period 1 for the first five classes and in period 5 for the rest, one class a weekday. */
function isMusicPeriod(classIndex, weekday, periodIndex) {
  const isMusicDay = classIndex % WORKDAY_COUNT === (weekday - 1) % WORKDAY_COUNT;
  return isMusicDay && periodIndex === (classIndex < WORKDAY_COUNT ? 1 : 5);
}

export function buildDayTimetable(classLabel, weekday) {
  const classIndex = CLASSES.findIndex(({ label }) => label === classLabel);
  return PERIOD_SLOTS.map(({ subjects, ...slot }) => {
    const period = {
      ...slot,
      weekday,
      subject: pickCyclically(subjects, classIndex + weekday),
      teacherName: CLASSES[classIndex].teacherName,
      ...PERIOD_OVERRIDES[classLabel]?.[slot.index],
      ...(isMusicPeriod(classIndex, weekday, slot.index) && {
        subject: "Music",
        teacherName: MUSIC_TEACHER_NAME,
      }),
    };
    return weekday > WORKDAY_COUNT ? { ...period, subject: `${period.subject} club` } : period;
  });
}
