import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GroupType } from '../../../domain';
import { isPassing } from '../../api/problems';
import { Card, Row, Text, toast } from '../../components';
import { GroupNameSheet } from '../../groups/components/GroupNameSheet';
import {
  useCreateGroup,
  useHasRoomForGroup,
} from '../../groups/useCreateGroup';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePaidFeature } from '../../premium/usePaidFeature';
import { spacing } from '../../theme';
import { RoundAction } from './RoundAction';

const NAME_IDEAS = ['Friends', 'Work lunch', 'Flatmates'];

/** The four ways into a group. They lead Home, on a card, when nothing else does. */
export function QuickActions({ isLeading }: { isLeading: boolean }) {
  const navigation = useAppNavigation();
  const create = useCreateGroup();
  const hasRoom = useHasRoomForGroup();
  const { unlockThen } = usePaidFeature('moreGroups');
  const [isNaming, setNaming] = useState(false);

  const withinLimit = (start: () => unknown) => () =>
    hasRoom ? start() : unlockThen(start);

  async function createAtOnce(type: GroupType) {
    const problem = await create(type);
    if (problem) {
      const retry = { label: 'Retry', onPress: () => createAtOnce(type) };
      toast(problem.message, {
        tone: 'error',
        action: isPassing(problem) ? retry : undefined,
      });
    }
  }

  const ways = (
    <Row gap="sm" align="start">
      <RoundAction
        label="New group"
        icon="add"
        onPress={withinLimit(() => setNaming(true))}
      />
      <RoundAction
        label="Date night"
        icon="heart"
        onPress={withinLimit(() => createAtOnce('date'))}
      />
      <RoundAction
        label="Family"
        icon="people"
        onPress={withinLimit(() => createAtOnce('family'))}
      />
      <RoundAction
        label="Join by code"
        icon="qr-code"
        onPress={() => navigation.navigate('Join')}
      />
    </Row>
  );

  return (
    <>
      {isLeading ? (
        <Card style={styles.card}>
          <Text variant="title" align="center" heading>
            Who do you eat with?
          </Text>
          {ways}
        </Card>
      ) : (
        ways
      )}
      <GroupNameSheet
        visible={isNaming}
        title="New group"
        saveLabel="Create group"
        ideas={NAME_IDEAS}
        onSave={name => create('custom', name)}
        onClose={() => setNaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.sm } });
