import {
  inviteAppLink,
  invitePath,
  readInviteCode,
  refusals,
} from '../../domain';
import type { Page } from '../core/pages';
import { sendLandingPage } from '../site/landingPage';

/** It looks nothing up: anyone can load it, so it must not tell a live code from a dead one. */
export const invitePage: Page = {
  method: 'get',
  path: invitePath(':code'),
  serve(_server, request, response) {
    const code = readInviteCode(String(request.params.code));
    if (!code) {
      return sendLandingPage(response.status(404), {
        title: refusals.inviteNotValid,
        text: 'Part of this link is missing. Ask your friend to send it again.',
      });
    }
    return sendLandingPage(response, {
      title: 'There’s a seat for you',
      text: 'Join the group on Tallyfork and help pick where to eat.',
      code,
      button: { label: 'Open Tallyfork', url: inviteAppLink(code) },
      footnote:
        'New here? Install Tallyfork, tap Join by code and enter this code.',
    });
  },
};
