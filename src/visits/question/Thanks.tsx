import { Appear, Button, EmptyState } from '../../components';

type Props = { onReview(): void; onClose(): void };

export function Thanks({ onReview, onClose }: Props) {
  return (
    <>
      <Appear>
        <EmptyState
          compact
          dish="star"
          title="And the food?"
          hint="Your group sees your answers in Memory, and everyone else sees only averages. A few stars would help them choose."
        />
      </Appear>
      <Button icon="star" label="Review this place" onPress={onReview} />
      <Button variant="link" label="Not now" onPress={onClose} />
    </>
  );
}
