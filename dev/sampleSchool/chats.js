import { MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME } from "./people.js";

const THREAD_PATHS = { staff: "/threads", parent: "/parent/threads" };

function defineMessage(senderRole, day, time, text, { status = "read", picture } = {}) {
  return { senderRole, day, time, text, status, pictures: picture ? [picture] : [] };
}

const THREADS = [
  {
    guardianName: "Luis Ortega",
    messages: [
      defineMessage(
        "staff",
        -1,
        "15:20",
        "Bea read her poem to the whole class today. She should be very proud.",
      ),
      defineMessage("parent", -1, "18:02", "She told us all about it, thank you!"),
      defineMessage(
        "parent",
        0,
        "07:48",
        "She has the dentist this morning and will be in after lunch.",
      ),
      defineMessage("staff", 0, "08:10", "Thanks for letting me know.", { status: "delivered" }),
    ],
  },
  {
    guardianName: "Wen Zhao",
    messages: [
      defineMessage(
        "staff",
        -4,
        "15:40",
        "Chen asked some wonderful questions about Saturn this week.",
      ),
      defineMessage(
        "parent",
        0,
        "08:54",
        "He made this at home. Can he bring it in to show the class?",
        { status: "delivered", picture: "rocket" },
      ),
      defineMessage("parent", 0, "08:55", "Also, is question 8 meant to have two answers?", {
        status: "delivered",
      }),
    ],
  },
  {
    guardianName: "Marta Petrović",
    messages: [
      defineMessage(
        "parent",
        0,
        "08:31",
        "Ivo and Jana's grandad is collecting them both today. His name is Goran.",
        { status: "delivered" },
      ),
    ],
  },
  {
    guardianName: "Sam Reid",
    messages: [
      defineMessage(
        "staff",
        -1,
        "12:15",
        "We missed Eli today. Is there anything we can do to help with mornings?",
        { status: "sent" },
      ),
    ],
  },
  {
    guardianName: "نور المنصور",
    messages: [
      defineMessage("staff", -3, "15:30", "Layla has moved up a reading level. Well done to her!"),
      defineMessage("parent", -3, "17:12", "شكراً جزيلاً! ليلى سعيدة جداً في صفك."),
      defineMessage("parent", -3, "17:13", "Thank you so much. She is very happy in your class 😊"),
    ],
  },
  {
    guardianName: "Anastasia Featherstonehaugh-Oyelaran de la Cruz",
    messages: [
      defineMessage(
        "parent",
        -2,
        "19:45",
        "Do you still need helpers for the museum trip? I am free all day.",
      ),
      defineMessage(
        "staff",
        -1,
        "08:02",
        "Yes please! The office will send you the helpers' form.",
      ),
    ],
  },
  {
    staffName: MUSIC_TEACHER_NAME,
    guardianName: "Luis Ortega",
    messages: [
      defineMessage(
        "staff",
        -2,
        "14:30",
        "There is a place for Bea in the choir, if she would like it.",
      ),
      defineMessage("parent", -1, "20:10", "She would love that. Which day do you rehearse?", {
        status: "delivered",
      }),
    ],
  },
];

export function scheduleChats({ timeline, calendar, staff, guardians, uploadPictures }) {
  async function sendMessage(participants, { senderRole, text, status, pictures }) {
    const recipientRole = senderRole === "staff" ? "parent" : "staff";
    const sender = participants[senderRole].client;
    const thread = await sender.post(THREAD_PATHS[senderRole], {
      guardian_id: participants.parent.id,
      staff_id: participants.staff.id,
    });
    const [photoKey] = await uploadPictures(sender, pictures);
    const { seq } = await sender.post(`${THREAD_PATHS[senderRole]}/${thread.id}/messages`, {
      text,
      photo_key: photoKey,
    });
    if (status === "sent") return;
    await participants[recipientRole].client.post(
      `${THREAD_PATHS[recipientRole]}/${thread.id}/mark`,
      { seq, status },
    );
  }

  for (const { staffName = MATHS_TEACHER_NAME, guardianName, messages } of THREADS) {
    const participants = { staff: staff.get(staffName), parent: guardians.get(guardianName) };
    for (const message of messages) {
      timeline.schedule(calendar.getInstant(message.day, message.time), () =>
        sendMessage(participants, message),
      );
    }
  }
}
