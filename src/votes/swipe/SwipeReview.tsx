import type { BallotCard } from '../../../domain';
import {
  Appear,
  Button,
  Card,
  IconButton,
  IconCircle,
  Row,
  Stack,
  Text,
} from '../../components';
import { GoogleCredit, PlaceFacts, PlaceRow } from '../../places';

interface Props {
  cards: BallotCard[];
  swipes: Record<string, boolean>;
  onAnswer(placeId: string, isYes: boolean): void;
  onOpen(placeId: string): void;
  onUndo(): void;
  onStartOver(): void;
}

/** A finished swipe ballot, each answer a tap away from its opposite. */
export function SwipeReview({
  cards,
  swipes,
  onAnswer,
  onOpen,
  onUndo,
  onStartOver,
}: Props) {
  const yesCount = cards.filter(card => swipes[card.placeId]).length;
  return (
    <Appear effect="fade">
      <Stack>
        <Row gap="md">
          <IconCircle dish="ballot" size={56} />
          <Stack gap="none" grow>
            <Text variant="section" heading>
              {yesCount === 0
                ? 'No to all of them'
                : `Yes to ${yesCount} of ${cards.length}`}
            </Text>
            <Text tone="muted">Tap a heart to change your mind.</Text>
          </Stack>
          <IconButton
            icon="arrow-undo"
            label="Undo"
            variant="raised"
            tone="muted"
            onPress={onUndo}
          />
        </Row>
        <Card padding="md">
          {cards.map(card => {
            const isYes = Boolean(swipes[card.placeId]);
            return (
              <PlaceRow
                key={card.placeId}
                place={card}
                photoSize={48}
                subtitle={<PlaceFacts place={card} variant="caption" />}
                onPress={() => onOpen(card.placeId)}
                accessory={
                  <IconButton
                    role="checkbox"
                    aria-checked={isYes}
                    label={`Yes to ${card.name}`}
                    icon={isYes ? 'heart' : 'heart-outline'}
                    variant={isYes ? 'gradient' : 'plain'}
                    tone={isYes ? 'white' : 'hint'}
                    onPress={() => onAnswer(card.placeId, !isYes)}
                  />
                }
              />
            );
          })}
        </Card>
        <Row justify="between">
          <GoogleCredit />
          <Button
            variant="link"
            label="Swipe them all again"
            onPress={onStartOver}
          />
        </Row>
      </Stack>
    </Appear>
  );
}
