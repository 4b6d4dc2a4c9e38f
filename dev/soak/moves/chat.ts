import { collections } from '../../../domain';
import { messagesFeed } from '../../../src/api/chat';
import { queueMessage } from '../../../src/chat/composer/queueMessage';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import type { Turn } from '../world';
import { myGroups, onEach, queueAnswer } from './move';

export const say = onEach(myGroups, ({ phone }, { id: groupId }) => {
  const body = `Message ${freshId()}`;
  phone.post(
    dispatch => dispatch(queueMessage(groupId, body)),
    id => writeTo(collections.messages(groupId), id, { body }),
  );
});

export const ask = onEach(myGroups, ({ phone }, { id: groupId }) => {
  const pollId = freshId();
  const asked = { question: 'When?', options: ['Friday', 'Sunday', 'Never'] };
  return phone.call(
    'createPoll',
    { ...asked, groupId, pollId, minutes: 30, followUp: 'none' },
    writeTo(collections.polls(groupId), pollId, asked),
  );
});

const latestPolls = (turn: Turn) =>
  myGroups(turn).flatMap(({ id: groupId }) =>
    (turn.phone.sees(messagesFeed(groupId)) ?? [])
      .flatMap(({ news, senderId }) =>
        news?.type === 'poll'
          ? [{ key: { groupId, pollId: news.pollId }, senderId }]
          : [],
      )
      .slice(0, 1),
  );

export const answerPoll = onEach(latestPolls, (turn, { key }) => {
  const { phone, dice } = turn;
  const option = dice.pick([0, 1, 2]);
  queueAnswer(
    turn,
    { kind: 'pollAnswer', ...key, option },
    writeTo(collections.answers(key), phone.uid, { option }),
  );
});

export const closePoll = onEach(
  turn => latestPolls(turn).filter(poll => poll.senderId === turn.phone.uid),
  ({ phone }, { key }) => phone.call('closePoll', key),
);
