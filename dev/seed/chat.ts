import { DAY, type Group, HOUR, MINUTE } from '../../domain';
import type { TestPerson } from '../testing/people';
import { storeMessages } from '../testing/storeMessages';
import type { Cast } from './cast';

type Script = [TestPerson, string][];

export async function seedChat({ server, people, groups }: Cast) {
  const { maya, jonas, priya, sam, alex } = people;

  const talk = (group: Group, start: number, pause: number, script: Script) =>
    storeMessages(
      server,
      group.id,
      script.map(([{ uid }, body], turn) => ({
        senderId: uid,
        body,
        at: start + turn * pause,
      })),
    );
  const talkedAgo = (ago: number, group: Group, script: Script) =>
    talk(group, Date.now() - ago, MINUTE, script);
  const leaveUnread = (group: Group, script: Script) =>
    talk(group, Date.now(), 1, script);

  await talkedAgo(7 * DAY - 10 * MINUTE, groups.crew, [
    [sam, 'Good pick. I’ll get us a table'],
    [priya, 'Running ten minutes late, order without me'],
    [maya, 'We would never'],
    [maya, '(we have)'],
  ]);
  await talkedAgo(3 * DAY - 10 * MINUTE, groups.dateNight, [
    [jonas, 'Booked for eight 💛'],
    [maya, 'You’re a star'],
  ]);
  await talkedAgo(2 * HOUR, groups.crew, [
    [jonas, 'Are we still on for this week?'],
    [alex, 'I’m in. Somewhere new, please'],
    [priya, 'Plenty of ideas here: example.com/best-new-places'],
    [maya, 'I’ll start a vote in a bit'],
  ]);
  await leaveUnread(groups.crew, [
    [sam, 'Voted. I’m starving'],
    [alex, 'Maya, Jonas, it’s down to you two 👀'],
  ]);
  await leaveUnread(groups.family, [[sam, 'Lunch on Sunday? My treat']]);
}
