import { createText } from "../shared/dom.js";
import { createActionHandler, showError } from "./actions.js";
import { postAnonymously, signInParent } from "./api.js";
import { recordClassReceipts } from "./classReceipts.js";
import { createButton } from "./components.js";
import { createPhone } from "./phone.js";

const classSelect = document.getElementById("class-select");
const signInForm = document.getElementById("sign-in-form");

const accounts = await (await fetch("/dev/parent/accounts")).json();
const getSelectedClass = () => accounts.classes[classSelect.selectedIndex];
let currentPhone = null;
let currentEmail = null;

async function switchParent(email, password) {
  const sampleParent = accounts.classes
    .flatMap(({ parents }) => parents)
    .find((parent) => parent.email === email);
  const phone = await createPhone(
    await signInParent({ email, password }),
    sampleParent?.name ?? email,
  );
  currentPhone?.close();
  currentPhone = phone;
  currentEmail = email;
  document.getElementById("phone").replaceChildren(...phone.elements);
  renderParentList();
}

function renderParentList() {
  const rows = getSelectedClass().parents.map(({ name, email, child_names: childNames }) => {
    const row = createButton(
      "option",
      () => switchParent(email, accounts.password),
      createText("strong", name),
      createText("span.muted", childNames.join(" and ")),
    );
    row.ariaCurrent = String(email === currentEmail);
    return row;
  });
  document.getElementById("parent-list").replaceChildren(...rows);
}

function createReceiptsHandler(receiptType) {
  return createActionHandler(async () => {
    const summary = await recordClassReceipts(getSelectedClass(), accounts.password, receiptType);
    document.getElementById("class-status").textContent = summary;
  });
}

async function requestPasswordLink() {
  await postAnonymously("/auth/forgot", { email: signInForm.email.value });
  document.getElementById("sign-in-status").textContent =
    "If that address has an account, its link is in the mail catcher.";
}

classSelect.append(...accounts.classes.map(({ label }) => createText("option", label)));
classSelect.onchange = renderParentList;
signInForm.onsubmit = createActionHandler(() =>
  switchParent(signInForm.email.value, signInForm.password.value),
);
document.getElementById("password-link-button").onclick = createActionHandler(requestPasswordLink);
document.getElementById("open-entry-button").onclick = createReceiptsHandler("seen");
document.getElementById("acknowledge-entry-button").onclick = createReceiptsHandler("ack");

renderParentList();
switchParent(accounts.default_email, accounts.password).catch(showError);
