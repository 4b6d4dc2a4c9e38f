import type { Message } from '../chat/records';
import { appLinkTo, type Destination } from '../glance/appLinks';
import { personIn } from '../groups/people';
import type { Group } from '../groups/records';
import type { Announcement } from './announcement';
import type { Topic } from './records';

// Apple and Google both refuse a push of over 4 KB.
const LONGEST_EXCERPT = 200;

function excerptOf(text: string) {
  const characters = [...text];
  return characters.length > LONGEST_EXCERPT
    ? `${characters.slice(0, LONGEST_EXCERPT).join('')}…`
    : text;
}

function gistOf(
  { groupId, body, news }: Message,
  name: string,
): { topic: Topic; body: string; opens: Destination } | undefined {
  const chat = { name: 'Group', params: { groupId, tab: 'chat' } } as const;
  switch (news?.type) {
    case undefined:
      return {
        topic: 'chat',
        body: `${name}: ${excerptOf(body)}`,
        opens: chat,
      };
    case 'poll':
      return { topic: 'plans', body: `${name} started a poll.`, opens: chat };
    case 'plan':
      return {
        topic: 'plans',
        body: `${name} made a plan. Are you going?`,
        opens: { name: 'Plan', params: { groupId, eventId: news.eventId } },
      };
    case 'bill':
      return {
        topic: 'bills',
        body: `${name} split the bill. See your share.`,
        opens: { name: 'Bill', params: { groupId, splitId: news.splitId } },
      };
    case 'onMyWay':
      return {
        topic: 'onMyWay',
        body: `${name} is on the way.`,
        opens: news.voteId
          ? { name: 'Vote', params: { groupId, voteId: news.voteId } }
          : chat,
      };
    default:
      return undefined;
  }
}

/** For what somebody wrote or did. A bill is for its debtors alone, so its caller names them. */
export function aboutMessage(
  group: Group,
  message: Message,
  onlyFor = group.memberIds,
): Announcement | undefined {
  const { id, senderId } = message;
  const gist = senderId
    ? gistOf(message, personIn(group, senderId).name)
    : undefined;
  return (
    gist && {
      note: {
        id: `message/${group.id}/${id}`,
        title: group.name,
        body: gist.body,
        link: appLinkTo(gist.opens),
      },
      topic: gist.topic,
      groupId: group.id,
      actorId: senderId,
      memberIds: group.memberIds.filter(memberId => onlyFor.includes(memberId)),
    }
  );
}
