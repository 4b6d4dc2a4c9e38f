import type { SendPush } from '../../functions/notifications/services';
import { pushesUrl } from '../addresses';

export const sendToRelay: SendPush = async ({ token }, message) => {
  await fetch(pushesUrl(token), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(message),
  });
  return 'sent';
};
