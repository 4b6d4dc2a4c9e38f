import { useEffect, useEffectEvent } from 'react';
import { toast } from '../components';
import { momentSeen } from '../moments/seenMoments';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector, type OutboxItem } from '../store';

const isBallot = (item: OutboxItem): item is OutboxItem<'ballot'> =>
  item.parcel.kind === 'ballot';

const momentOf = ({ parcel }: OutboxItem<'ballot'>) =>
  `refused/${parcel.voteId}/${parcel.castAt}`;

/** Says once, wherever I am in the app, that a ballot which waited in the outbox was refused. */
export function useRefusedBallotNews() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const refused = useAppSelector(({ outbox, seenMoments }) =>
    outbox.items
      .filter(isBallot)
      .find(
        item => item.problem && !seenMoments.names.includes(momentOf(item)),
      ),
  );

  const tell = useEffectEvent((item: OutboxItem<'ballot'>) => {
    const { groupId, voteId } = item.parcel;
    const { params } = navigation.getState().routes.at(-1) ?? {};
    const isItsVoteShowing =
      params && 'voteId' in params && params.voteId === voteId;
    dispatch(momentSeen(momentOf(item)));
    if (!isItsVoteShowing) {
      toast(`Your ballot wasn’t counted. ${item.problem?.message}`, {
        tone: 'error',
        action: {
          label: 'View',
          onPress: () => navigation.navigate('Vote', { groupId, voteId }),
        },
      });
    }
  });

  useEffect(() => {
    if (refused) {
      tell(refused);
    }
  }, [refused]);
}
