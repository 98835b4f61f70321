import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function createSmtpError({ responseCode, message }) {
  return Object.assign(new Error(message), { responseCode });
}

/** An SMTP server on loopback that keeps parsed mails. */
export class SmtpInbox {
  mails = [];
  connectionCount = 0;
  /** False simulates an outage, also on the connections that are open. */
  isAvailable = true;
  /** The `{responseCode, message}` with which every recipient is refused. */
  recipientRejection = null;
  onNextMail = null;

  /** `serverOptions` are those of smtp-server. */
  async startServer(serverOptions) {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: (session, callback) => {
        this.connectionCount += 1;
        callback(this.getOutageError());
      },
      onMailFrom: (address, session, callback) => this.handleMailStart(callback),
      onRcptTo: (address, session, callback) =>
        callback(this.recipientRejection && createSmtpError(this.recipientRejection)),
      onData: async (stream, session, callback) => {
        this.mails.push(await simpleParser(stream));
        callback();
      },
      ...serverOptions,
    });
    // A killed server process resets its pooled connections.
    this.server.on('error', () => {});
    const socketServer = this.server.listen(0, '127.0.0.1');
    await once(socketServer, 'listening');
    this.url = `smtp://127.0.0.1:${socketServer.address().port}`;
  }

  getOutageError() {
    return this.isAvailable ? null : createSmtpError({ responseCode: 421, message: 'Unavailable' });
  }

  handleMailStart(callback) {
    if (this.onNextMail) {
      this.onNextMail(callback);
      this.onNextMail = null;
    } else {
      callback(this.getOutageError());
    }
  }

  /** Resolves when a client starts the next mail, with the function that lets it continue. */
  pauseNextMail() {
    return new Promise((resolve) => {
      this.onNextMail = resolve;
    });
  }

  clearFaults() {
    this.isAvailable = true;
    this.recipientRejection = null;
  }

  stopServer() {
    return new Promise((resolve) => this.server.close(resolve));
  }

  listMails(recipient) {
    return this.mails.filter((mail) => mail.to.value[0].address === recipient);
  }

  getLatestCode(recipient) {
    return /\b\d{6}\b/.exec(this.listMails(recipient).at(-1).text)?.[0];
  }
}
