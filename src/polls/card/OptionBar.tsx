import { compact } from 'es-toolkit';
import { Animated, View } from 'react-native';
import {
  countWords,
  personIn,
  type Group,
  type PollLine,
} from '../../../domain';
import {
  Dish,
  Faces,
  Icon,
  Row,
  Text,
  Touchable,
  useGlide,
} from '../../components';
import { makeStyles, radii, spacing, touchSize } from '../../theme';

type Props = {
  group: Group;
  line: PollLine;
  isWinner?: boolean;
  /** Given while the poll takes answers. */
  choice?: { isMine: boolean; choose(): void };
};

/** The count beside them says how many more there are. */
const FACES_SHOWN = 3;

/** One option, filled to its share of the answers, with the faces of those who chose it. */
export function OptionBar({ group, line, isWinner, choice }: Props) {
  const styles = useStyles();
  const width = useGlide(line.share, { drivesLayout: true }).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  const voters = line.voterIds.map(id => personIn(group, id));
  const spoken = compact([
    line.label,
    isWinner && 'the winner',
    countWords(voters.length, 'answer'),
    ...voters.map(({ name }) => name),
  ]).join(', ');

  const bar = (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, line.isLeading && styles.leading, { width }]}
      />
      <Row style={styles.words}>
        {choice && (
          <Icon
            name={choice.isMine ? 'checkmark-circle' : 'ellipse-outline'}
            tone={choice.isMine ? 'action' : 'muted'}
          />
        )}
        <Row gap="xs" justify="between" grow wrap>
          <Row gap="xs" style={styles.label}>
            <Text bold={isWinner || choice?.isMine}>{line.label}</Text>
            {isWinner && <Dish name="trophy" size={18} />}
          </Row>
          <Faces people={voters.slice(0, FACES_SHOWN)} size={22} />
        </Row>
        <Text variant="label" tabular style={styles.count}>
          {voters.length}
        </Text>
      </Row>
    </View>
  );

  return choice ? (
    <Touchable
      role="radio"
      aria-checked={choice.isMine}
      label={spoken}
      onPress={choice.choose}
    >
      {bar}
    </Touchable>
  ) : (
    <View accessible role="listitem" aria-label={spoken}>
      {bar}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  fill: {
    position: 'absolute',
    height: '100%',
    backgroundColor: colors.track,
  },
  leading: { backgroundColor: colors.tintEdge },
  words: {
    minHeight: touchSize,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '100%' },
  count: { flexShrink: 0 },
}));
