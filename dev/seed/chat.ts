import { MINUTE, type Group } from '../../domain';
import type { TestPerson } from '../testing/people';
import { storeMessages } from '../testing/storeMessages';
import type { Cast } from './cast';
import { daysAgo, weeksAgo } from './past';

type Script = [TestPerson, string][];

export async function seedChat({ server, people, groups }: Cast) {
  const { maya, jonas, priya, sam, alex } = people;

  const talk = (group: Group, start: number, script: Script) =>
    storeMessages(
      server,
      group.id,
      script.map(([{ uid }, body], turn) => ({
        senderId: uid,
        body,
        at: start + turn * MINUTE,
      })),
    );
  const afterVote = (group: Group, votedAt: number, script: Script) =>
    talk(group, votedAt + 6 * MINUTE, script);

  await afterVote(groups.crew, weeksAgo(2, 'Thursday', 18), [
    [jonas, 'Four minutes. That used to take us all afternoon'],
  ]);
  await afterVote(groups.crew, weeksAgo(1, 'Thursday', 18), [
    [priya, 'Half the menu is vegan. I may cry'],
    [alex, 'See you all there'],
  ]);
  await afterVote(groups.crew, weeksAgo(0, 'Thursday', 18), [
    [sam, 'Good pick. I’ll get us a table'],
    [priya, 'Running ten minutes late, order without me'],
    [maya, 'We would never'],
    [maya, '(we have)'],
  ]);
  await afterVote(groups.family, weeksAgo(1, 'Sunday', 12), [
    [alex, 'Outvoted again. I’m choosing dessert'],
    [maya, 'Deal'],
  ]);
  await afterVote(groups.dateNight, daysAgo(16, 19), [
    [maya, 'The dice have spoken'],
    [jonas, 'Best of three?'],
  ]);
  await afterVote(groups.dateNight, daysAgo(3, 19), [
    [jonas, 'Booked for eight 💛'],
    [maya, 'You’re a star'],
  ]);
  await talk(groups.crew, Date.now() - 10 * MINUTE, [
    [jonas, 'I can’t wait until next week. Anyone hungry?'],
    [alex, 'I’m in. Somewhere new, please'],
    [maya, 'Starting a vote'],
  ]);

  const readUpTo = Date.now() - 4 * MINUTE;
  for (const { id, memberIds } of Object.values(groups)) {
    for (const userId of memberIds) {
      await server.db.readMarks(userId).doc(id).set({ id, readUpTo });
    }
  }
  await talk(groups.crew, readUpTo + MINUTE, [
    [sam, 'Voted. I’m starving'],
    [alex, 'Maya, Jonas, it’s down to you'],
  ]);
  await talk(groups.family, readUpTo + MINUTE, [
    [sam, 'Sunday is my treat, by the way'],
  ]);
}
