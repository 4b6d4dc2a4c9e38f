import {
  hasAnswers,
  personIn,
  visitIdOf,
  type Dinner,
  type Group,
} from '../../../domain';
import { Button, Faces, Row, Text, toast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAction, useUserId } from '../../store';

type Props = { group: Group; dinner: Dinner };

/** The faces at the table, beside my own next step: saying that I went, then how it was. */
export function WhoWent({ group, dinner }: Props) {
  const navigation = useAppNavigation();
  const claiming = useAction('claimVisit');
  const mine = dinner.diners[useUserId()];
  const key = { groupId: group.id, dinnerId: dinner.id };
  const people = Object.keys(dinner.diners)
    .sort()
    .map(id => personIn(group, id));

  async function claim() {
    const { problem } = await claiming.run(key);
    toast(problem?.message ?? 'Added to your history', {
      tone: problem ? 'error' : 'success',
    });
  }

  return (
    <Row>
      {people.length > 0 && <Faces people={people} max={4} size={28} />}
      <Text tone="muted" grow>
        {people.length > 0 ? `${people.length} went` : 'Who was there?'}
      </Text>
      {mine ? (
        <Button
          variant="link"
          small
          label={hasAnswers(mine) ? 'Edit mine' : 'How was it?'}
          onPress={() =>
            navigation.navigate('AfterDinner', { visitId: visitIdOf(key) })
          }
        />
      ) : (
        <Button
          variant="link"
          small
          icon="hand-left"
          label="I went"
          onPress={claim}
        />
      )}
    </Row>
  );
}
