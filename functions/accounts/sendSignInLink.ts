import { logger } from 'firebase-functions';
import {
  DAY,
  HOUR,
  Refusal,
  SIGN_IN_LINK_LIFETIME,
  SIGN_IN_LINK_MINUTES,
  signInPath,
} from '../../domain';
import { defineAction } from '../core/feature';
import { spendAllowance, type RateLimit } from '../core/rateLimit';
import { hashOf, newSecret } from '../core/secrets';
import { signInMail } from './signInMail';

const inboxLimits: RateLimit[] = [
  {
    max: 5,
    per: SIGN_IN_LINK_LIFETIME,
    message: `We’ve sent several links there already. Use the latest, or try again in ${SIGN_IN_LINK_MINUTES} minutes.`,
  },
  {
    max: 20,
    per: DAY,
    message:
      'That’s all the links we can send there today. Try again tomorrow.',
  },
];

/** Tags and dots give one inbox endless addresses, so they share its allowance. */
const inboxOf = (email: string) => email.replace(/(\+[^@]*|\.)(?=.*@)/g, '');

// It never looks for an account, so neither its reply nor its timing can give one away.
export const sendSignInLink = defineAction('sendSignInLink', {
  audience: 'anyone',
  // Room for a whole group signing up on one Wi-Fi network.
  limit: { max: 60, per: HOUR },
  async run(server, { email }) {
    for (const limit of inboxLimits) {
      await spendAllowance(server, `inbox/${inboxOf(email)}`, limit);
    }

    const token = newSecret();
    await server.db
      .signInLinks()
      .doc(hashOf(token))
      .create({ email, purgeAt: server.now() + SIGN_IN_LINK_LIFETIME });
    try {
      await server.sendMail(
        signInMail(email, server.linkOrigin + signInPath(token)),
      );
    } catch (error) {
      logger.error(error);
      throw new Refusal('mailNotSent');
    }
  },
});
