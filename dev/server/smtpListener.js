import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_ADDRESS } from "./network.js";

/**
 * Starts an SMTP server on loopback that parses each mail into `mails` and relays none.
 * Recipients added to `refusedAddresses` get a permanent 550.
 */
export async function startSmtpListener({ port = 0 } = {}) {
  const mails = [];
  const refusedAddresses = new Set();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, callback) {
      callback(
        refusedAddresses.has(address)
          ? Object.assign(new Error("No such mailbox"), { responseCode: 550 })
          : null,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipients: session.envelope.rcptTo.map(({ address }) => address) });
        callback();
      }, callback);
    },
  });
  await new Promise((resolve, reject) => {
    server.on("error", reject);
    server.listen(port, LOOPBACK_ADDRESS, resolve);
  });

  const boundPort = server.server.address().port;
  return {
    port: boundPort,
    url: `smtp://${LOOPBACK_ADDRESS}:${boundPort}`,
    mails,
    refusedAddresses,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
