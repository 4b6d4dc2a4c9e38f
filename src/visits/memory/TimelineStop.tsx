import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { HOUR } from '../../../domain';
import { Row, Stack, Text } from '../../components';
import { useNow } from '../../store';
import { makeStyles, radii, spacing } from '../../theme';
import { dayWords } from '../../time';

/** A day on the line that runs down Memory's side. */
export function TimelineStop({
  at,
  children,
}: PropsWithChildren<{ at: number }>) {
  const styles = useStyles();
  const now = useNow(HOUR);
  return (
    <Row align="stretch">
      <Stack gap="xs" align="center">
        <View style={styles.dot} />
        <View style={styles.line} />
      </Stack>
      <Stack gap="sm" grow>
        <Text variant="label" heading>
          {dayWords(at, now)}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  line: {
    flex: 1,
    width: 2,
    marginBottom: -spacing.md,
    backgroundColor: colors.track,
  },
}));
