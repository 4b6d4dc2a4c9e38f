import { APP_LINK } from './appLinks';
import type { Glance } from './contract';

const resting = (
  state: Glance['state'],
  title: string,
  detail: string,
): Glance => ({
  state,
  heading: 'Tallyfork',
  title,
  detail,
  link: APP_LINK,
  ranking: [],
  standings: [],
});

/** What shows in place of a vote. */
export const restingGlances = {
  noVote: resting('noVote', 'Where shall we eat?', 'Start a vote in the app.'),
  offline: resting(
    'offline',
    'Can’t connect',
    'Your earlier answers are safe.',
  ),
  signedOut: resting(
    'signedOut',
    'Sign in to vote',
    'Open Tallyfork on your phone.',
  ),
};
