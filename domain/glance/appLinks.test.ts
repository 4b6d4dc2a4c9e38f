import { readSignInToken } from '../accounts';
import { readInviteLink } from '../groups';
import { APP_LINK, appLinkTo, readAppLink } from './appLinks';

const vote = {
  name: 'Vote',
  params: { groupId: 'g-1', voteId: 'V_2' },
} as const;
const link = appLinkTo(vote);

test('a link to a vote leads to that vote and to nothing else', () => {
  expect(link).toBe('tallyfork://open/vote/g-1/V_2');
  expect(readAppLink(link)).toEqual(vote);
  expect(readAppLink(`${link}/`)).toEqual(vote);
  expect(readInviteLink(link)).toBeUndefined();
  expect(readSignInToken(link)).toBeUndefined();
});

test.each([
  APP_LINK,
  'tallyfork://open/vote/g',
  'tallyfork://open/vote/../v',
  'tallyfork://open/nowhere/g/v',
  'tallyfork://join/ABC234',
])('%s opens no screen', url => {
  expect(readAppLink(url)).toBeUndefined();
});
