import { Appear, Button, Divider, Stack, Stars, Text } from '../../components';

type Props = { onRate(stars: number): void; onClose(): void };

export function Thanks({ onRate, onClose }: Props) {
  return (
    <>
      <Divider />
      <Appear>
        <Stack gap="xs" align="center">
          <Text variant="section" align="center" heading>
            And the food?
          </Text>
          <Stars label="Rate the food" value={0} onChange={onRate} />
          <Text tone="muted" align="center">
            Tap a star to start a review.
          </Text>
        </Stack>
      </Appear>
      <Button variant="link" label="Not now" onPress={onClose} />
    </>
  );
}
