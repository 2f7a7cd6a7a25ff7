import { SAMPLE_LOGINS } from "./logins.js";

export const SCHOOL_NAME = "Oakfield Primary School";
export const EMPTY_SCHOOL_NAME = "Hillside Primary School";
export const ADMIN_NAME = "Ada Lindqvist";
export const MATHS_TEACHER_NAME = "Maya Okafor";
export const MUSIC_TEACHER_NAME = "Tomáš Dvořák";

export const TEACHERS = [
  { display_name: MATHS_TEACHER_NAME, email: SAMPLE_LOGINS.classTeacher.email },
  { display_name: MUSIC_TEACHER_NAME, email: SAMPLE_LOGINS.subjectTeacher.email },
  { display_name: "Noel Brooks", email: SAMPLE_LOGINS.unassignedTeacher.email },
  { display_name: "Priya Raman", email: "p.raman@school.example" },
  { display_name: "Callum Fraser", email: "c.fraser@school.example" },
  { display_name: "Elif Doğan", email: "e.dogan@school.example" },
  { display_name: "Grace Whitfield", email: "g.whitfield@school.example" },
  { display_name: "Daniel Osei", email: "d.osei@school.example" },
  { display_name: "Siobhán Kelly", email: "s.kelly@school.example" },
  { display_name: "Marco Bellini", email: "m.bellini@school.example" },
  { display_name: "Ruth Adler", email: "r.adler@school.example" },
];

/** `size` counts today's students. */
export const CLASSES = [
  { label: "5B", teacherName: MATHS_TEACHER_NAME, size: 20 },
  { label: "6A", teacherName: "Priya Raman", size: 34 },
  { label: "4C", teacherName: "Callum Fraser", size: 18 },
  { label: "5A", teacherName: "Elif Doğan", size: 14 },
  { label: "6B", teacherName: "Grace Whitfield", size: 13 },
  { label: "4A", teacherName: "Daniel Osei", size: 12 },
  { label: "4B", teacherName: "Siobhán Kelly", size: 13 },
  { label: "3A", teacherName: "Marco Bellini", size: 12 },
  { label: "3B", teacherName: "Ruth Adler", size: 12 },
];

function buildEmail(name) {
  const asciiName = name.normalize("NFD").replace(/[^A-Za-z -]/g, "");
  return `${asciiName.toLowerCase().replaceAll(" ", ".")}@family.example`;
}

function defineGuardian(name, relation, fields) {
  return { name, relation, email: buildEmail(name), ...fields };
}

function defineStudent(classLabel, name, ...guardians) {
  return { classLabel, name, guardians };
}

// Siblings and twins share a guardian's name, and so an account.
const NAMED_STUDENTS = [
  defineStudent(
    "5B",
    "Amir Haddad",
    defineGuardian("Farah Haddad", "Mother", { phone: "07700 900101" }),
  ),
  defineStudent(
    "5B",
    "Bea Ortega",
    defineGuardian("Luis Ortega", "Father", { phone: "07700 900102" }),
  ),
  defineStudent("5B", "Chen Zhao", defineGuardian("Wen Zhao", "Mother")),
  defineStudent("5B", "Dara Nowak", defineGuardian("Ola Nowak", "Aunt")),
  defineStudent("5B", "Eli Reid", defineGuardian("Sam Reid", "Father")),
  defineStudent("5B", "Freya Lund", defineGuardian("Ingrid Lund", "Mother")),
  defineStudent("5B", "Gabe Mensah", defineGuardian("Abena Mensah", "Mother")),
  defineStudent("5B", "Hana Sato", defineGuardian("Yuki Sato", "Mother")),
  defineStudent("5B", "Ivo Petrović", defineGuardian("Marta Petrović", "Mother")),
  defineStudent("5B", "Jana Petrović", defineGuardian("Marta Petrović", "Mother")),
  defineStudent(
    "5B",
    "Kofi Boateng",
    defineGuardian("Efua Boateng", "Grandmother", { email: null, phone: "07700 900111" }),
  ),
  defineStudent(
    "5B",
    "ليلى المنصور",
    defineGuardian("نور المنصور", "Mother", { email: "nour.almansour@family.example" }),
  ),
  defineStudent(
    "5B",
    "Maximiliana Featherstonehaugh-Oyelaran de la Cruz Villanueva",
    defineGuardian("Anastasia Featherstonehaugh-Oyelaran de la Cruz", "Mother", {
      email: "anastasia.delacruz@family.example",
    }),
  ),
  defineStudent("5B", "Niamh O'Connor", defineGuardian("Seán O'Connor", "Father")),
  defineStudent(
    "5B",
    "Oğuz Yıldız",
    defineGuardian("Ayşe Yıldız", "Mother", { email: "ayse.yildiz@family.example" }),
  ),
  defineStudent("5B", "Poppy Clarke", defineGuardian("Hannah Clarke", "Foster carer")),
  defineStudent("5B", "Quang Nguyễn", defineGuardian("Thảo Nguyễn", "Mother")),
  defineStudent("5B", "Rohan Mehta", defineGuardian("Anil Mehta", "Father")),
  defineStudent("5B", "Zoë Lefèvre", defineGuardian("Chloé Lefèvre", "Mother")),
  {
    ...defineStudent("5B", "Theo Marsh", defineGuardian("Kate Marsh", "Mother")),
    previousClassLabel: "5A",
  },
  {
    ...defineStudent("5B", "Uma Sandhu", defineGuardian("Harpreet Sandhu", "Father")),
    hasLeft: true,
  },
  defineStudent(
    "3A",
    "Nico Ortega",
    defineGuardian("Luis Ortega", "Father", { phone: "07700 900102" }),
  ),
  defineStudent(
    "4C",
    "Salma Haddad",
    defineGuardian("Farah Haddad", "Mother", { phone: "07700 900101" }),
  ),
  defineStudent(
    "6A",
    "Alfie Turner",
    defineGuardian("Joanne Turner", "Mother"),
    defineGuardian("Craig Turner", "Father", { restricted: true }),
  ),
];

// The lists' lengths are coprime, so that generated full names do not repeat.
const GIVEN_NAMES =
  "Aisha Ben Carmen Dylan Esme Finn Giulia Hugo Imani Jonah Keira Leo Mina Noah Orla Pavel Rosa Sami Tess Umar Vera Will Yara Zain Ada Bruno Cleo Dev Elsa".split(
    " ",
  );
const SURNAMES =
  "Abbott Bianchi Chowdhury Diallo Evans Fernández Gill Hughes Ibrahim Jensen Kowalski Lin Müller Novák Owusu Patel Quinn Rossi Silva Tanaka Usman Vargas Walsh Young Ahmed Baker Costa Doyle Eze Ford Green".split(
    " ",
  );
const MOTHER_NAMES = "Anna Bisi Clare Dina Eva Fatima Gemma".split(" ");
const FATHER_NAMES = "Adam Bilal Carlos David Emeka Felix George".split(" ");

export const pickCyclically = (items, index) => items[index % items.length];

function generateStudent(classLabel, index) {
  const buildName = (names) =>
    `${pickCyclically(names, index)} ${pickCyclically(SURNAMES, index * 3)}`;
  const hasEmail = index % 17 !== 5;
  const mother = defineGuardian(buildName(MOTHER_NAMES), "Mother", {
    phone: `07700 900${200 + index}`,
    ...(!hasEmail && { email: null }),
  });
  const father = defineGuardian(buildName(FATHER_NAMES), "Father");
  const guardians = index % 6 === 0 ? [mother, father] : [mother];
  return defineStudent(classLabel, buildName(GIVEN_NAMES), ...guardians);
}

const generatedStudents = CLASSES.flatMap(({ label, size }) => {
  const named = NAMED_STUDENTS.filter(
    (student) => student.classLabel === label && !student.hasLeft,
  );
  return Array(size - named.length).fill(label);
}).map(generateStudent);

export const STUDENTS = [...NAMED_STUDENTS, ...generatedStudents];

/** The guardians in `classLabel` who can read its posts: one item for each account. */
export function listParentAccounts(classLabel) {
  const accountsByEmail = new Map();
  for (const student of STUDENTS) {
    if (student.classLabel !== classLabel || student.hasLeft) continue;
    for (const { name, email, restricted } of student.guardians) {
      if (!email || restricted) continue;
      const students = [...(accountsByEmail.get(email)?.students ?? []), student];
      accountsByEmail.set(email, { name, email, students });
    }
  }
  return [...accountsByEmail.values()];
}
