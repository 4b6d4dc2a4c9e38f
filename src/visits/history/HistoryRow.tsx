import { memo } from 'react';
import type { Visit } from '../../../domain';
import { Card, IconButton } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { placeName, usePlace } from '../../places';
import { answerWords } from '../answerWords';
import { VisitRow } from '../VisitRow';

type Props = { visit: Visit; onMenu(visit: Visit): void };

export const HistoryRow = memo(function PastVisit({ visit, onMenu }: Props) {
  const navigation = useAppNavigation();
  const { placeId } = visit;
  const name = placeName(usePlace(placeId));
  return (
    <Card padding="md">
      <VisitRow
        visit={visit}
        note={answerWords(visit)}
        onPress={() => navigation.navigate('Place', { placeId })}
        accessory={
          <IconButton
            icon="ellipsis-horizontal"
            tone="muted"
            label={`Options for ${name}`}
            onPress={() => onMenu(visit)}
          />
        }
      />
    </Card>
  );
});
