import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps parsed mails. Set `isAvailable` to simulate an outage. */
export class SmtpInbox {
  mails = [];
  isAvailable = true;

  async startServer() {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onConnect: (session, callback) =>
        callback(
          this.isAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 }),
        ),
      onData: async (stream, session, callback) => {
        this.mails.push(await simpleParser(stream));
        callback();
      },
    });
    const socketServer = this.server.listen(0, '127.0.0.1');
    await once(socketServer, 'listening');
    this.url = `smtp://127.0.0.1:${socketServer.address().port}`;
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
