import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../../domain';
import { Card, IconButton, Row, Text } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { placeName, usePlace } from '../../places';
import { spacing } from '../../theme';
import { answerWords } from '../answerWords';
import { useOccasion } from '../useOccasion';
import { VisitRow } from '../VisitRow';

type Props = { visit: Visit; onMenu(visit: Visit): void };

export const HistoryRow = memo(function PastVisit({ visit, onMenu }: Props) {
  const navigation = useAppNavigation();
  const { placeId } = visit;
  const name = placeName(usePlace(placeId));
  const occasion = useOccasion(visit);
  return (
    <Card padding="md" gap="none" style={styles.card}>
      <Row>
        <Text tone="muted" grow numberOfLines={1}>
          {occasion}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={`Options for ${name}`}
          onPress={() => onMenu(visit)}
          style={styles.options}
        />
      </Row>
      <VisitRow
        visit={visit}
        overline={undefined}
        note={answerWords(visit)}
        onPress={() => navigation.navigate('Place', { placeId })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.none },
  options: { marginRight: -spacing.xs },
});
