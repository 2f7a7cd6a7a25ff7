import nodemailer from "nodemailer";

const CONNECT_TIMEOUT_MS = 10000;
const SOCKET_TIMEOUT_MS = 30000;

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
