import type { Group, Message, News, Person } from '../../../domain';
import { BillCard } from '../../bills/BillCard';
import { useNameOf } from '../../groups/useNameOf';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlanNewsCard } from '../../plans/PlanNewsCard';
import { PollCard } from '../../polls/PollCard';
import { useUserId } from '../../store';
import { senderOf } from '../senderOf';
import { joinWords } from './joinWords';
import { NewsPill } from './NewsPill';
import { VoteStartedCard } from './VoteStartedCard';
import { WinnerNewsCard } from './WinnerNewsCard';

type Props = {
  group: Group;
  news: News;
  sender: Person;
  laterJoins?: Message[];
};

/** Something that happened in the group. Each kind opens what it tells of. */
export function NewsCard({ group, news, sender, laterJoins = [] }: Props) {
  const { navigate } = useAppNavigation();
  const isMine = useUserId() === sender.id;
  const nameOf = useNameOf(group);
  const who = nameOf(sender.id);
  const groupId = group.id;
  const openVote = (voteId: string) => navigate('Vote', { groupId, voteId });

  switch (news.type) {
    case 'voteStarted':
      return (
        <VoteStartedCard
          title={`${who} started a vote`}
          voteId={news.voteId}
          onPress={() => openVote(news.voteId)}
        />
      );
    case 'winner':
      return (
        <WinnerNewsCard news={news} onPress={() => openVote(news.voteId)} />
      );
    case 'onMyWay':
      return (
        <NewsPill
          tone="success"
          icon="walk"
          label={isMine ? 'You’re on the way' : `${who} is on the way`}
          onPress={() =>
            news.voteId
              ? openVote(news.voteId)
              : navigate('Place', { placeId: news.placeId })
          }
        />
      );
    case 'joined':
      return (
        <NewsPill
          tone="neutral"
          icon="person-add"
          label={joinWords([
            who,
            ...laterJoins.map(join => nameOf(senderOf(group, join).id, 'you')),
          ])}
          onPress={() => navigate('Group', { groupId, tab: 'members' })}
        />
      );
    case 'plan':
      return <PlanNewsCard group={group} eventId={news.eventId} />;
    case 'poll':
      return <PollCard group={group} pollId={news.pollId} />;
    case 'bill':
      return <BillCard group={group} splitId={news.splitId} />;
  }
}
