import { APP_LINK, appLinkTo, voteKeySchema, votePath } from '../../domain';
import type { Page } from '../core/pages';
import { sendLandingPage } from '../site/landingPage';

/** Where a vote sent in Messages leads on a device without the extension. Anyone can load it, so it looks nothing up. */
export const votePage: Page = {
  method: 'get',
  path: votePath({ groupId: ':groupId', voteId: ':voteId' }),
  serve(_server, request, response) {
    const params = voteKeySchema.safeParse(request.params).data;
    sendLandingPage(response, {
      title: 'Where shall we eat?',
      text: 'Your group is picking a place on Tallyfork.',
      button: {
        label: 'Open Tallyfork',
        url: params ? appLinkTo({ name: 'Vote', params }) : APP_LINK,
      },
      footnote: 'Not in the group yet? Ask your friend for an invite.',
    });
  },
};
