import { StyleSheet } from 'react-native';
import { isDinnerOver } from '../../../domain';
import {
  Button,
  Card,
  Divider,
  IconCircle,
  ListRow,
  ProblemNotice,
  Row,
  Stack,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../../places';
import { useNow } from '../../store';
import { spacing } from '../../theme';
import { Countdown } from '../../time';
import type { PlanDate } from '../planDate';
import { useDatePlacePicker } from './useDatePlacePicker';
import { usePlaceVote } from './usePlaceVote';

/** Where this date is, or how that is being decided. */
export function DatePlaceCard({ date }: { date: PlanDate }) {
  const navigation = useAppNavigation();
  const isOver = isDinnerOver(date.dinner, useNow());
  const { running, canStart, start, open } = usePlaceVote(date);
  const picker = useDatePlacePicker(date);
  const { placeId, voteId } = date.dinner;

  if (running) {
    return (
      <Card>
        <ListRow
          leading={<IconCircle dish="ballot" size={56} />}
          title="Voting now"
          subtitle="The winner fills in this date."
          trailing={<Countdown deadline={running.deadline} />}
        />
      </Card>
    );
  }

  if (!placeId) {
    const hint = canStart
      ? 'Vote on one, or name your own.'
      : 'A vote can start from a year to 10 minutes ahead.';
    return (
      <Card>
        <ListRow
          leading={<IconCircle dish="pin" size={56} />}
          title={isOver ? 'No place was picked' : 'No place yet'}
          subtitle={!isOver && hint}
        />
        <ProblemNotice problem={picker.problem} />
        {!isOver && (
          <Button
            small
            variant="tinted"
            icon="search"
            label="Pick a place"
            busy={picker.isBusy}
            onPress={picker.pick}
          />
        )}
      </Card>
    );
  }

  return (
    <Card padding="none" gap="none">
      <Stack padding="lg">
        <PlaceRow
          place={placeId}
          photoSize={72}
          overline={voteId ? 'Won the vote' : undefined}
          chevron
          onPress={() => navigation.navigate('Place', { placeId })}
        />
        <ProblemNotice problem={picker.problem} />
      </Stack>
      <Divider />
      <Row wrap style={styles.links}>
        {voteId && (
          <Button
            small
            variant="link"
            label="Results"
            onPress={() => open(voteId)}
          />
        )}
        {canStart && (
          <Button
            small
            variant="link"
            label={voteId ? 'Vote again' : 'Start place vote'}
            onPress={start}
          />
        )}
        {!isOver && (
          <Button
            small
            variant="link"
            label="Change"
            spokenLabel="Change this date’s place"
            busy={picker.isBusy}
            onPress={picker.pick}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-around', paddingHorizontal: spacing.sm },
});
