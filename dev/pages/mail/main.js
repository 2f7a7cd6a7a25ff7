import { createElement, createText } from "../shared/dom.js";
import { formatInstant } from "../shared/format.js";

const POLL_INTERVAL_MS = 1000;

const mailList = document.getElementById("mail-list");
const mailBody = document.getElementById("mail-body");
const connectionError = document.getElementById("connection-error");

function selectMail(row, mail) {
  for (const candidate of mailList.children) candidate.ariaCurrent = String(candidate === row);
  mailBody.src = `/mails/${mail.index}`;
}

function createMailRow(mail) {
  return createElement(
    "button.option",
    { onclick: (event) => selectMail(event.currentTarget, mail) },
    createText("strong", mail.subject),
    createText("span.muted", `To ${mail.recipients.join(", ")}`),
    createText("span.muted", formatInstant(mail.date)),
  );
}

/** `mails` is newest first. Existing rows stay, so that the selection and the focus do too. */
function renderMails(mails) {
  if (mails.length < mailList.childElementCount) mailList.replaceChildren();
  const renderedCount = mailList.childElementCount;
  mailList.prepend(...mails.slice(0, mails.length - renderedCount).map(createMailRow));
  if (renderedCount === 0) mailList.firstElementChild?.click();
  document.getElementById("empty-message").hidden = mails.length > 0;
  mailBody.hidden = mails.length === 0;
}

async function pollMails() {
  try {
    renderMails(await (await fetch("/mails")).json());
    connectionError.textContent = "";
  } catch {
    connectionError.textContent = "The mail catcher has stopped. Start it with npm run dev.";
  }
  setTimeout(pollMails, POLL_INTERVAL_MS);
}

pollMails();
