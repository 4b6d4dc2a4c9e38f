import { compact } from 'es-toolkit';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import type { Group, Poll } from '../../../domain';
import { AskFirst, Button, Row, Stack, Text } from '../../components';
import { UnsentLine } from '../../groups/components/UnsentLine';
import { useAction, useNow } from '../../store';
import { spacing } from '../../theme';
import { OptionBar } from './OptionBar';
import { useOpenPoll } from './useOpenPoll';

export function OpenPoll({ group, poll }: { group: Group; poll: Poll }) {
  const now = useNow();
  const closing = useAction('closePoll');
  const {
    key,
    lines,
    answerCount,
    myOption,
    isWaiting,
    isKeeper,
    isTimeUp,
    answer,
  } = useOpenPoll(group, poll);
  const progress = compact([
    answerCount !== undefined &&
      `${answerCount} of ${group.memberIds.length} answered`,
    isTimeUp ? 'time’s up' : `closes ${moment(poll.deadline).from(now)}`,
  ]).join(' · ');

  return (
    <>
      <Stack role="radiogroup" aria-label={poll.question} gap="sm">
        {lines.map(line => (
          <OptionBar
            key={line.option}
            group={group}
            line={line}
            choice={{
              isMine: line.option === myOption,
              choose: () => answer(line.option),
            }}
          />
        ))}
      </Stack>
      {isWaiting && <UnsentLine />}
      <Row>
        <Text variant="caption" tone="muted" grow>
          {progress}
        </Text>
        {isKeeper && (
          <AskFirst
            request={() => closing.run(key)}
            dish="chart"
            title="Close the poll now?"
            message="The answers so far decide it, and nobody can change theirs."
            confirmLabel="Close the poll"
            cancelLabel="Keep it open"
          >
            {ask => (
              <Button
                variant="link"
                label="Close now"
                onPress={ask}
                style={styles.link}
              />
            )}
          </AskFirst>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.sm } });
