import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps parsed mails. Set `isAvailable` to simulate an outage. */
export class SmtpInbox {
  mails = [];
  isAvailable = true;
  onNextConnection = null;

  async startServer() {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onConnect: (session, callback) => this.handleConnection(callback),
      onData: async (stream, session, callback) => {
        this.mails.push(await simpleParser(stream));
        callback();
      },
    });
    const socketServer = this.server.listen(0, '127.0.0.1');
    await once(socketServer, 'listening');
    this.url = `smtp://127.0.0.1:${socketServer.address().port}`;
  }

  handleConnection(callback) {
    if (!this.isAvailable) {
      callback(Object.assign(new Error('Unavailable'), { responseCode: 421 }));
    } else if (this.onNextConnection) {
      this.onNextConnection(callback);
      this.onNextConnection = null;
    } else {
      callback();
    }
  }

  /** Resolves when the next client connects, with the function that sends it the greeting. */
  pauseNextConnection() {
    return new Promise((resolve) => {
      this.onNextConnection = resolve;
    });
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
