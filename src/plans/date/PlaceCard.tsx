import { isDinnerOver } from '../../../domain';
import {
  Button,
  Card,
  IconCircle,
  ListRow,
  Notice,
  Row,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GoogleCredit, PlaceRow } from '../../places';
import { useNow } from '../../store';
import { Countdown } from '../../time';
import type { PlanDate } from '../useDates';
import { useDatePlacePicker } from './useDatePlacePicker';
import { usePlaceVote } from './usePlaceVote';

/** Where this date is, or how that is being decided. */
export function PlaceCard({ date }: { date: PlanDate }) {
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

  return (
    <Card gap="sm">
      {placeId ? (
        <>
          <PlaceRow
            place={placeId}
            photoSize={72}
            overline={voteId ? 'Won the vote' : undefined}
            chevron
            onPress={() => navigation.navigate('Place', { placeId })}
          />
          <GoogleCredit />
        </>
      ) : (
        <ListRow
          leading={<IconCircle dish="pin" size={56} />}
          title={isOver ? 'No place was picked' : 'No place yet'}
          subtitle={
            !isOver &&
            (canStart
              ? 'Vote on what’s open then, or name one.'
              : 'A vote can start from a year to 10 minutes ahead.')
          }
        />
      )}
      {picker.problem && (
        <Notice tone="error" message={picker.problem.message} />
      )}
      <Row wrap justify={placeId ? 'between' : 'center'} gap="none">
        {voteId && (
          <Button
            small
            variant="link"
            label="Results"
            onPress={() => open(voteId)}
          />
        )}
        {placeId && canStart && (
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
            grow={!placeId}
            variant={placeId ? 'link' : 'tinted'}
            icon={placeId ? undefined : 'search'}
            label={placeId ? 'Change' : 'Pick a place'}
            spokenLabel={placeId ? 'Change this date’s place' : undefined}
            busy={picker.isBusy}
            onPress={picker.pick}
          />
        )}
      </Row>
    </Card>
  );
}
