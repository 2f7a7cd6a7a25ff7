import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";

const SECTIONS = [
  {
    title: "Where it is kept",
    paragraphs: [
      "Chalkpost runs on a server that your school or district controls. It has no adverts or trackers, and this app talks to no other server. E-mail leaves through the school's own mail server.",
    ],
  },
  {
    title: "What is held",
    paragraphs: [
      "Students: name, the school's ID, classes, attendance and its notes.",
      "Guardians: name, relation, e-mail address, phone number, whether mail reaches them, and when they opened or acknowledged a diary entry.",
      "Staff: name, e-mail address, classes and notification settings. Passwords are stored only as one-way hashes.",
      "Diary entries, activities, broadcasts, chats and their photos. Location and camera details are removed from every photo.",
    ],
  },
  {
    title: "Who sees it",
    paragraphs: [
      "Teachers see the classes that they are assigned to, and their own chats and drafts.",
      "Parents see what is published to their child's class, and their own chats.",
      "Admins see the class lists, guardians' contacts and attendance. They can export a student's chats or records only with a reason, and can read archived classes. Both are logged.",
      "Whoever runs the server can read its database and backups. Chats are not end-to-end encrypted.",
    ],
  },
  {
    title: "On this device",
    paragraphs: [
      "Your class lists, recent items, drafts and unsent work are stored here so that they work offline. Signing out removes them.",
    ],
  },
  {
    title: "How long",
    paragraphs: [
      "Records stay until the school removes them. Deleted entries and activities are hidden, not erased. Ask the school office for a copy of a student's data, or to erase it once they have left.",
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollBody>
        {SECTIONS.map(({ title, paragraphs }) => (
          <Card key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
