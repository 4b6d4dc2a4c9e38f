import { namesOf, personIn, type Group } from '../../../domain';
import { Faces, Row, Text } from '../../components';
import { useUserId } from '../../store';

interface Props {
  group: Group;
  userIds: string[];
  /** What follows their names: "said yes". */
  did: string;
}

export function PeopleLine({ group, userIds, did }: Props) {
  const names = namesOf(group, userIds, { id: useUserId(), called: 'You' });
  return (
    userIds.length > 0 && (
      <Row>
        <Faces people={userIds.map(id => personIn(group, id))} max={4} />
        <Text>
          <Text bold>{names}</Text> {did}
        </Text>
      </Row>
    )
  );
}
