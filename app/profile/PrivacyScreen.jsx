import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";

const SECTIONS = [
  {
    title: "Where it is kept",
    paragraphs: [
      "Chalkpost runs on a server that your school or district controls. It has no adverts or trackers, and this app talks to no other server.",
    ],
  },
  {
    title: "What is held",
    paragraphs: [
      "Students: name, the school's ID, classes, attendance and its notes.",
      "Guardians: name, relation, e-mail address, phone number, whether they may be contacted, whether mail reaches them, and which diary entries and messages they have opened.",
      "Staff: name, e-mail address, classes, notification settings, and which broadcasts and messages they have read. Passwords are stored only as one-way hashes.",
      "Diary entries, activities, broadcasts, chats and their photos, and earlier versions of entries and registers. Location and camera details are removed from every photo.",
    ],
  },
  {
    title: "Who sees it",
    paragraphs: [
      "Teachers see the classes that they are assigned to, with guardians' names, phone numbers and who opened each entry, and their own chats and drafts.",
      "Parents see what is published to their child's class or the whole school, their child's absence notices, and their own chats.",
      "Admins see the class lists, guardians' contacts and attendance. They decide who teaches a class and who is a guardian, and can download the lists, read archived classes and, with a reason, export a student's chats. Each of those is logged.",
      "Whoever runs the server can read its database and backups. Chats are not end-to-end encrypted.",
    ],
  },
  {
    title: "In e-mail",
    paragraphs: [
      "E-mail leaves through the mail service that the school has chosen. If the school mails families, an e-mail gives the child's name and the title of a post, or says that the child was absent.",
      "Full texts, chats and photos stay behind a link. It works for 7 days, for anyone who has it.",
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
      "Records stay until the school removes them. A deleted entry or activity is hidden at once. Its text is kept, and its photos are erased within 31 days.",
      "Once a student has left, the school office can export all their records or erase them. Erasing does not reach class posts and their photos, backups or e-mail already sent.",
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
