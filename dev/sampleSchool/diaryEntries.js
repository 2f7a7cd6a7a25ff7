import { CLASSES, MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME, pickCyclically } from "./people.js";

// An entry with a `dueDay` is homework. `readers` names exactly who opens it; otherwise most parents do.
const CLASS_5B_ENTRIES = [
  {
    day: 0,
    time: "08:40",
    dueDay: 2,
    requiresAck: true,
    title: "Fractions: page 42, questions 1–8",
    body: "Show your working. Question 8 is a stretch, so a good try is enough.",
    readers: [
      { name: "Wen Zhao", delayMinutes: 11, acknowledges: true },
      { name: "Yuki Sato", delayMinutes: 14, acknowledges: true },
      { name: "Luis Ortega", delayMinutes: 22, acknowledges: false },
      { name: "Anil Mehta", delayMinutes: 26, acknowledges: true },
      { name: "نور المنصور", delayMinutes: 31, acknowledges: false },
    ],
  },
  {
    day: 0,
    time: "08:20",
    isDraft: true,
    title: "Museum trip: what to bring",
    body: "A packed lunch, a water bottle and a raincoat. No money is needed.",
  },
  {
    day: -1,
    dueDay: 1,
    title: "Read chapter 3 aloud at home",
    body: "Ten minutes is plenty. Ask your child what they think will happen next, and why.",
  },
  {
    day: -1,
    time: "12:20",
    title: "Please name coats and jumpers",
    body: "We have six identical navy jumpers looking for their owners.",
  },
  {
    day: -2,
    dueDay: 0,
    pictures: ["fractions", "fractionWall"],
    title: "Name the shaded fractions",
    body: "Write the fraction under each circle, then use the wall to find two that are equal.",
  },
  {
    day: -3,
    requiresAck: true,
    title: "Permission for the museum trip",
    body: "We are going to the City Museum by coach and will be back before home time.\n\nPlease acknowledge this note to say that your child may come.",
  },
  {
    day: -4,
    dueDay: -1,
    title: "Spelling: words ending in -cious and -tious",
    body: "precious, delicious, spacious, cautious, ambitious, nutritious",
    editedBody:
      "precious, delicious, spacious, cautious, ambitious, nutritious\n\nUse three of them in a sentence of your own.",
  },
  {
    day: -5,
    title: "Straws and cardboard wanted",
    body: "We are building bridges soon. Paper straws and cereal boxes are very welcome.",
  },
  {
    day: -6,
    dueDay: -4,
    title: "Times tables: 7s and 8s",
    body: "Five minutes a day, out of order. Try them backwards as divisions too.",
  },
  {
    day: -8,
    dueDay: -5,
    pictures: ["planets"],
    title: "Make a fact card for one planet",
    body: "Include its size, its distance from the Sun and one thing that surprised you.",
  },
  {
    day: -9,
    requiresAck: true,
    title: "Our classroom is nut-free",
    body: "Please check the labels on snacks and packed lunches. Thank you for helping to keep everyone safe.",
  },
  {
    day: -11,
    dueDay: -8,
    title: "Write a poem about the weather",
    body: "Eight lines or more. It doesn't have to rhyme.",
  },
  {
    day: -12,
    dueDay: -10,
    title: "Long multiplication: page 31",
    body: "Questions 1–10. Estimate first, then check how close you were.",
  },
  {
    day: -14,
    title: "What we are learning this half term",
    body: "Fractions in Maths, Earth and space in Science, and poetry in English. Reading books are changed every week.",
  },
];

const SUBJECT_ENTRIES = [
  {
    classLabel: "6A",
    authorName: MATHS_TEACHER_NAME,
    day: -1,
    dueDay: 2,
    requiresAck: true,
    title: "Percentages of amounts",
    body: "Finish the sheet we started in class. Find 10% first and build from there.",
  },
  {
    classLabel: "6A",
    authorName: MATHS_TEACHER_NAME,
    day: -6,
    dueDay: -3,
    title: "Ratio in the kitchen",
    body: "Take a recipe for four and rewrite it for six.",
  },
  {
    classLabel: "4C",
    authorName: MATHS_TEACHER_NAME,
    day: -2,
    dueDay: 1,
    title: "Measure five things at home",
    body: "Guess first, then measure in centimetres.",
  },
  {
    classLabel: "5B",
    authorName: MUSIC_TEACHER_NAME,
    day: -13,
    dueDay: -10,
    title: "Learn verse two for the concert",
    body: "Sing it once a day, without the words if you can.",
  },
  {
    classLabel: "3A",
    authorName: MUSIC_TEACHER_NAME,
    day: -1,
    dueDay: 4,
    title: "Recorder: B, A and G",
    body: "Blow gently and cover each hole completely.",
  },
];

const HOMEWORK_TEXTS = [
  { title: "Reading log: three entries", body: "Write a sentence or two after each reading." },
  { title: "Draw a map of your way to school", body: "Add a key and mark north." },
  { title: "Interview someone older than you", body: "Ask what school was like for them." },
];

const OTHER_CLASS_ENTRIES = CLASSES.filter(({ label }) => label !== "5B").flatMap(
  ({ label }, index) => [
    { classLabel: label, day: -2, dueDay: 2, ...pickCyclically(HOMEWORK_TEXTS, index) },
    {
      classLabel: label,
      day: -7,
      title: "Library books are due back",
      body: "Please have a look under beds and behind sofas.",
    },
  ],
);

export const DIARY_ENTRIES = [
  ...CLASS_5B_ENTRIES.map((entry) => ({ ...entry, classLabel: "5B" })),
  ...SUBJECT_ENTRIES,
  ...OTHER_CLASS_ENTRIES,
];
