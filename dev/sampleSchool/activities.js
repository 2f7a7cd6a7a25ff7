import { MUSIC_TEACHER_NAME } from "./people.js";

const ACTIVITIES = [
  {
    classLabel: "5B",
    kind: "activity",
    day: -1,
    starts: "13:10",
    title: "Building bridges from straws",
    description:
      "Forty straws and a metre of tape for each team. Triangles won: the strongest bridge held eleven exercise books.",
    pictures: ["trussBridge", "sunsetBridge", "nightBridge", "longBridge"],
  },
  {
    classLabel: "5B",
    kind: "activity",
    day: -5,
    starts: "09:35",
    title: "Our model solar system",
    description:
      "We painted the planets, then paced out the distances on the field. Neptune ended up by the gate.",
    pictures: ["planets", "rocket", "paintings"],
  },
  {
    classLabel: "5B",
    authorName: MUSIC_TEACHER_NAME,
    kind: "event",
    day: -10,
    starts: "17:30",
    ends: "19:00",
    title: "School concert",
    description: "Thank you to everyone who came. The children sang beautifully.",
    pictures: ["choir", "xylophone", "encore"],
  },
  {
    classLabel: "5B",
    kind: "event",
    day: -13,
    starts: "09:30",
    title: "Library visit",
    description: "Everyone now has a library card of their own.",
  },
  {
    classLabel: "5B",
    kind: "event",
    day: 4,
    starts: "09:00",
    ends: "14:45",
    title: "Trip to the City Museum",
    description:
      "The coach leaves at nine sharp. We will see the space gallery and have lunch in the park.",
    pictures: ["museum", "rocket"],
  },
  {
    classLabel: "5B",
    kind: "event",
    day: 12,
    starts: "16:00",
    ends: "19:00",
    title: "Parents' evening",
    description:
      "Ten minutes for each family. Send me a message if you need an early or a late time.",
  },
  {
    classLabel: "6A",
    kind: "activity",
    day: -3,
    starts: "11:20",
    title: "Sunflowers in the greenhouse",
    description: "We measured every plant and drew a graph. The tallest is 112 cm.",
    pictures: ["sunflowers"],
  },
  {
    classLabel: "6A",
    kind: "event",
    day: 7,
    starts: "13:10",
    ends: "15:00",
    title: "Science fair",
    description: "Families are welcome in the hall.",
    pictures: ["planets"],
  },
  {
    classLabel: "4C",
    kind: "activity",
    day: -2,
    starts: "13:10",
    title: "Painting with circles",
    description: "We mixed every colour from just red, yellow and blue.",
    pictures: ["paintings"],
  },
  {
    classLabel: "3A",
    authorName: MUSIC_TEACHER_NAME,
    kind: "activity",
    day: -4,
    starts: "13:10",
    title: "First tunes on the xylophone",
    description: "Three notes, twelve players and a lot of enthusiasm.",
    pictures: ["xylophone"],
  },
];

export function scheduleActivities({ timeline, calendar, staff, classes, uploadPictures }) {
  for (const { classLabel, authorName, day, starts, ends, pictures, ...fields } of ACTIVITIES) {
    const { id, teacher } = classes.get(classLabel);
    const { client } = staff.get(authorName) ?? teacher;
    const postingDay = day < 0 ? day : -3;
    timeline.schedule(calendar.getInstant(postingDay, "19:30"), async () =>
      client.post("/activities", {
        ...fields,
        class_id: id,
        starts_at: calendar.getInstant(day, starts),
        ends_at: ends ? calendar.getInstant(day, ends) : null,
        photo_keys: await uploadPictures(client, pictures),
      }),
    );
  }
}
