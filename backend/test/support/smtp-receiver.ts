import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export class SmtpReceiver {
  readonly mails: { to: string[]; subject?: string; text: string; html: string | false }[] = [];
  isRefusing = false;
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(this.isRefusing ? new Error('Mailbox unavailable') : undefined),
    onData: async (stream, session, callback) => {
      const { subject, text = '', html } = await simpleParser(stream);
      const to = session.envelope.rcptTo.map(({ address }) => address);
      this.mails.push({ to, subject, text: text.trim(), html });
      callback();
    },
  });

  /** Returns the SMTP URL. */
  async start() {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop() {
    return new Promise<void>((resolve) => this.server.close(resolve));
  }
}
