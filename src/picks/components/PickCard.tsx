import type { ReactNode } from 'react';
import { placeOnCard, type BallotCard } from '../../../domain';
import { Appear } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Cautions, FactLine, OpenStatus, placesLearned } from '../../places';
import { PlaceCard } from '../../places/components/PlaceCard';
import { useAppDispatch } from '../../store';

type Props = {
  card: BallotCard;
  mealAt?: number;
  onOpen?(): void;
  action?: ReactNode;
};

export function PickCard({ card, mealAt, onOpen, action }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { placeId, reason, cautions } = card;

  function open() {
    dispatch(placesLearned([placeOnCard(card)]));
    navigation.navigate('Place', { placeId });
    onOpen?.();
  }

  return (
    <Appear>
      <PlaceCard
        place={card}
        spokenNotes={[reason, ...cautions.map(({ text }) => text)]}
        action={action}
        onPress={open}
      >
        <FactLine icon="sparkles" tone="action">
          {reason}
        </FactLine>
        <OpenStatus place={card} at={mealAt} />
        <Cautions cautions={cautions} />
      </PlaceCard>
    </Appear>
  );
}
