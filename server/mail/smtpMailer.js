import nodemailer from "nodemailer";

const CONNECT_TIMEOUT_MS = 10000;
const SOCKET_TIMEOUT_MS = 30000;

// Sign-in and relay refusals (530, 535, enhanced status 5.7.x) are faults of our settings, not of the address.
const POLICY_REFUSAL = /^53[05]|^\d{3}[ -]5\.7\./;

/** Whether `error`, from `send`, is the mail server's permanent refusal of the recipient's address. */
export function isRecipientRefusal(error) {
  return (
    error.command === "RCPT TO" && error.responseCode >= 500 && !POLICY_REFUSAL.test(error.response)
  );
}

/** Returns `{ send(message) }`, where `message` has Nodemailer's fields. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // Otherwise Nodemailer sends the password in clear text when the server offers no STARTTLS.
  if (url.password) url.searchParams.set("requireTLS", "true");
  url.searchParams.set("connectionTimeout", CONNECT_TIMEOUT_MS);
  url.searchParams.set("greetingTimeout", CONNECT_TIMEOUT_MS);
  url.searchParams.set("socketTimeout", SOCKET_TIMEOUT_MS);

  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return { send: (message) => transport.sendMail(message) };
}
