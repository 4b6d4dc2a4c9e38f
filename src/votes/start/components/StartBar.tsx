import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { personIn, type Group } from '../../../../domain';
import { isPassing } from '../../../api/problems';
import { Button, Icon, Notice, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsOnline, useUserId } from '../../../store';
import { durations } from '../../../theme';
import type { NewVote } from '../useNewVote';

type Props = { vote: NewVote; group: Group; needs: string };

/** The main action, under whatever stands in its way. */
export function StartBar({ vote, group, needs }: Props) {
  const { form, problem, rival: running, start } = vote;
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  // Start appears right under the button that led here, so a double tap on that would start a vote unseen.
  const [isSettledIn, setSettledIn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettledIn(true), durations.doubleTap);
    return () => clearTimeout(timer);
  }, []);

  if (running) {
    const who =
      running.starterId === userId
        ? 'You have'
        : `${personIn(group, running.starterId).name} has`;
    return (
      <>
        <Notice
          title={`${who} a vote running.`}
          message={`A ${form.isPlanned ? 'date' : 'group'} has one at a time.`}
        />
        <Button
          label="Go to the vote"
          onPress={() =>
            navigation.replace('Vote', {
              groupId: group.id,
              voteId: running.id,
            })
          }
        />
      </>
    );
  }

  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          message="Finding places needs a connection. Your choices are kept."
        />
      )}
      {isOnline && problem && <Notice tone="error" message={problem.message} />}
      {isOnline && !problem && (
        <Text variant="caption" tone="muted" align="center">
          <Icon name="leaf" size={12} tone="success" /> {needs}
        </Text>
      )}
      <View style={!isSettledIn && styles.deaf}>
        <Button
          label={problem && isPassing(problem) ? 'Retry' : 'Start the vote'}
          disabled={!isOnline}
          onPress={() => start()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
