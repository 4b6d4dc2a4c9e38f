import { createTransport } from 'nodemailer';
import type { AccountServices } from './services';

export function smtpMailer({
  url,
  from,
}: {
  url: string;
  from: string;
}): AccountServices['sendMail'] {
  const transport = createTransport(url);
  return mail => transport.sendMail({ ...mail, from });
}
