import { StyleSheet, View } from 'react-native';
import type { Group, Vote } from '../../../domain';
import {
  Button,
  Card,
  Pill,
  Row,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GoogleCredit, PlacePhoto } from '../../places';
import { makeStyles, radii, spacing } from '../../theme';
import { CountdownText } from '../../time';
import { useMealWords } from '../useMealWords';
import { useOpenVote } from './useOpenVote';

const PHOTO_COUNT = 3;
const PHOTO_HEIGHT = 104;

type Props = {
  group: Pick<Group, 'name'>;
  vote: Vote;
  /** In place of the group's name, where that is already plain. */
  title?: string;
};

/** An open vote at a glance: what is on the ballot, the time left, and whose turn it is. */
export function OpenVoteCard({ group, vote, title = group.name }: Props) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { key, cards, words, hasDraft, isMyTurn, isTimeUp } = useOpenVote(vote);
  const open = () => navigation.navigate('Vote', key);
  const meal = useMealWords(vote);
  const myMove = hasDraft ? 'Carry on' : 'Vote';
  const action = isMyTurn ? myMove : 'Results';

  return (
    <Card padding="none" gap="none">
      <Row gap="xxs" style={styles.passive}>
        {cards?.slice(0, PHOTO_COUNT).map(card => (
          <View key={card.placeId} style={styles.photo}>
            <PlacePhoto place={card} />
          </View>
        )) ?? <Skeleton height={PHOTO_HEIGHT} radius={0} />}
        <Pill
          dot
          tone="overPhoto"
          iconTone={isTimeUp ? 'starOnPhoto' : 'live'}
          label={
            isTimeUp ? (
              'Counting'
            ) : (
              <>
                Voting now · <CountdownText deadline={vote.deadline} />
              </>
            )
          }
          style={styles.clock}
        />
        {cards && <GoogleCredit tone="white" style={styles.credit} />}
      </Row>
      {/* A thumb may land anywhere on the card; a screen reader uses the button. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        label={action}
        onPress={open}
        style={StyleSheet.absoluteFill}
      />
      <Row gap="md" style={styles.foot}>
        <Stack gap="none" grow style={styles.passive}>
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          {meal && (
            <Text variant="label" tone="action">
              {meal}
            </Text>
          )}
          <Text tone="muted">{words}</Text>
        </Stack>
        <Button
          small
          label={action}
          spokenLabel={`${action} in ${group.name}`}
          variant={isMyTurn ? 'primary' : 'tinted'}
          onPress={open}
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  passive: { pointerEvents: 'none' },
  photo: { flex: 1, height: PHOTO_HEIGHT },
  clock: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.thumb,
    backgroundColor: colors.overPhoto,
  },
  foot: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
}));
