import { StyleSheet, View } from 'react-native';
import type { Person } from '../../../domain';
import { Avatar, avatarColorOf, Row, Text } from '../../components';
import { useTheme } from '../../theme';
import { timeWords } from '../../time';
import { Bubble } from './Bubble';
import type { Line } from './timeline';

const FACE_SIZE = 30;

type Props = { line: Line; sender: Person; onOpenMenu(): void };

export function TheirMessage({ line, sender, onOpenMenu }: Props) {
  const { scheme, colors } = useTheme();
  const time = timeWords(line.message.createdAt);
  // The faces' colours are too deep to read on a dark bubble.
  const color =
    scheme === 'light' ? avatarColorOf(sender.id, sender.among) : colors.ink;

  return (
    <Row align="end">
      <View style={styles.face}>
        {line.closesRun && <Avatar {...sender} size={FACE_SIZE} />}
      </View>
      <Bubble
        look="theirs"
        body={line.message.body}
        spokenIntro={`${sender.name}, ${time}`}
        opensRun={line.opensRun}
        onOpenMenu={onOpenMenu}
      >
        {line.opensRun && (
          <Row>
            <Text variant="tag" numberOfLines={1} style={{ color }}>
              {sender.name}
            </Text>
            <Text variant="caption" tone="hint" style={styles.time}>
              {time}
            </Text>
          </Row>
        )}
      </Bubble>
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { width: FACE_SIZE },
  time: { flexShrink: 0 },
});
