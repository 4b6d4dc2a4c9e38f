import { View } from 'react-native';
import { Row, Text } from '../../components';
import { useNow } from '../../store';
import { makeStyles } from '../../theme';
import { dayWords } from '../../time';

export function DayDivider({ at }: { at: number }) {
  return (
    <Text variant="tag" tone="muted" align="center" heading>
      {dayWords(at, useNow())}
    </Text>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.rule} />
      <Text variant="tag" tone="action" heading>
        New messages
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.tintEdge },
}));
