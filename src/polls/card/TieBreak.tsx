import { StyleSheet } from 'react-native';
import {
  personIn,
  pollKeeperId,
  type Group,
  type Poll,
  type PollLine,
} from '../../../domain';
import { Button, ProblemNotice, Row, Text } from '../../components';
import { useAction, useUserId } from '../../store';

type Props = { group: Group; poll: Poll; tied: PollLine[] };

export function TieBreak({ group, poll, tied }: Props) {
  const keeper = personIn(group, pollKeeperId(poll, group));
  const { run, problem } = useAction('breakPollTie');

  if (useUserId() !== keeper.id) {
    return (
      <Text tone="muted">It’s a tie. {keeper.name} picks the winner.</Text>
    );
  }
  return (
    <>
      <Text variant="label">It’s a tie. You pick the winner.</Text>
      <Row wrap>
        {tied.map(({ option, label }) => (
          <Button
            key={option}
            small
            variant="tinted"
            icon="trophy-outline"
            label={label}
            spokenLabel={`${label} wins`}
            onPress={() => run({ groupId: group.id, pollId: poll.id, option })}
            style={styles.choice}
          />
        ))}
      </Row>
      <ProblemNotice problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
