import { ADMIN_NAME, MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME } from "./people.js";

// A broadcast without a `classLabel` goes from the admin to the whole school.
const BROADCASTS = [
  {
    day: 0,
    time: "08:05",
    title: "Early closing next Friday",
    body: "School closes at 13:30 for staff training. After-school club runs as usual for children who are booked in.",
  },
  {
    day: -1,
    time: "14:10",
    classLabel: "5B",
    title: "Swimming kit next week",
    body: "Lessons start next week. Please pack a costume, a towel and a swimming cap in a named bag.",
  },
  {
    day: -3,
    time: "08:15",
    title: "Fire drill at 10:00",
    body: "We will practise leaving the building this morning. Classes line up on the field.",
  },
  {
    day: -5,
    time: "12:30",
    classLabel: "6A",
    title: "Science fair teams",
    body: "Teams are on the classroom door. Each team needs one large piece of card.",
  },
  {
    day: -7,
    time: "07:50",
    title: "Roadworks on Mill Lane",
    body: "Please use the Orchard Road gate this week and allow a few extra minutes.",
  },
  {
    day: -12,
    time: "10:00",
    title: "School photographs",
    body: "The photographer is with us tomorrow. Brothers and sisters are photographed together before lessons.",
  },
];

export function scheduleBroadcasts({ timeline, calendar, staff, classes }) {
  for (const { day, time, classLabel, title, body } of BROADCASTS) {
    const schoolClass = classes.get(classLabel);
    const author = schoolClass?.teacher ?? staff.get(ADMIN_NAME);
    const readerNames = day < 0 ? [MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME] : [];
    timeline.schedule(calendar.getInstant(day, time), async () => {
      const { id } = await author.client.post("/broadcasts", {
        class_id: schoolClass?.id ?? null,
        title,
        body,
      });
      for (const name of readerNames) await staff.get(name).client.post(`/broadcasts/${id}/read`);
    });
  }
}
