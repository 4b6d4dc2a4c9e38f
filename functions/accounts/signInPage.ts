import { SIGN_IN_LINK_MINUTES, signInPath } from '../../domain';
import type { Page } from '../core/pages';
import { sendLandingPage } from '../site/landingPage';

/** Mail scanners open links, so this page neither reads nor spends the token: it only hands it to the app. */
export const signInPage: Page = {
  method: 'get',
  path: signInPath(':token'),
  serve: (_server, { params }, response) =>
    sendLandingPage(response, {
      title: 'Finish signing in on your phone',
      text: `This link signs you in to the Tallyfork app. It works once, for ${SIGN_IN_LINK_MINUTES} minutes.`,
      button: {
        label: 'Open Tallyfork',
        url: `tallyfork:/${signInPath(encodeURIComponent(String(params.token)))}`,
      },
      footnote:
        'On a laptop? Open the same email on your phone and tap the link there. Opening it here hasn’t used it up.',
    }),
};
