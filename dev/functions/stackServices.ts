import { smtpMailer } from '../../functions/accounts/smtpMailer';
import {
  createGoogleClient,
  type GoogleSettings,
} from '../../functions/google/client';
import { HOST, origins, ports } from '../addresses';
import { verifyFakeReceipt } from '../standIns/receipts';
import { sampleApps, sampleOperator } from './sampleApps';
import { sendToRelay } from './sendToRelay';

/** The production Google client and mailer, pointed at the stack. */
export const stackServices = (google: GoogleSettings) => ({
  apps: sampleApps,
  operator: sampleOperator,
  verifyReceipt: verifyFakeReceipt,
  sendPush: sendToRelay,
  linkOrigin: origins.links,
  google: createGoogleClient(google),
  sendMail: smtpMailer({
    url: `smtp://${HOST}:${ports.smtp}`,
    from: 'Tallyfork <hello@tallyfork.test>',
  }),
});
