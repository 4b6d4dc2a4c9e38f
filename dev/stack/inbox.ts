import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../functions/accounts/services';
import { HOST, ports } from '../addresses';

/** An SMTP server that keeps what it is sent, oldest first. */
export async function startInbox() {
  const mail: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          mail.push({ to: address, subject, text, html: html || '' });
        }
        done();
      }, done);
    },
  });
  await once(smtp.listen(ports.smtp, HOST), 'listening');
  return mail;
}
