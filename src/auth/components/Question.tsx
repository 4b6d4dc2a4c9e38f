import type { ReactNode } from 'react';
import { Appear, Stack, Text } from '../../components';

type Props = { picture?: ReactNode; title: string; children: ReactNode };

/** The top of a screen that asks one thing: a picture, the question, and why it is asked. */
export function Question({ picture, title, children }: Props) {
  return (
    <Stack padding="sm">
      {picture && (
        <Appear effect="pop">
          <Stack align="center">{picture}</Stack>
        </Appear>
      )}
      <Stack gap="xs">
        <Text variant="hero" align="center" heading>
          {title}
        </Text>
        <Text variant="lead" tone="muted" align="center">
          {children}
        </Text>
      </Stack>
    </Stack>
  );
}
