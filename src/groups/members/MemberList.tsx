import { useState } from 'react';
import { View } from 'react-native';
import { peopleIn, type Group, type Person } from '../../../domain';
import {
  Avatar,
  Card,
  IconButton,
  ListRow,
  Pill,
  SectionHeader,
  Stack,
} from '../../components';
import { useUserId } from '../../store';
import { sizeWords } from '../groupWords';
import { RemoveDialog } from './RemoveDialog';

export function MemberList({ group }: { group: Group }) {
  const userId = useUserId();
  const [leaver, setLeaver] = useState<Person>();
  const isOwner = userId === group.ownerId;

  return (
    <Card gap="sm">
      <SectionHeader small title={sizeWords(group)} />
      <Stack role="list" aria-label="Members" gap="sm">
        {peopleIn(group).map(person => (
          <View key={person.id} role="listitem">
            <ListRow
              title={
                person.id === userId ? `${person.name} (you)` : person.name
              }
              leading={<Avatar {...person} size={36} />}
              trailing={person.id === group.ownerId && <Pill label="Owner" />}
              accessory={
                isOwner &&
                person.id !== userId && (
                  <IconButton
                    icon="remove-circle-outline"
                    label={`Remove ${person.name}`}
                    tone="muted"
                    onPress={() => setLeaver(person)}
                  />
                )
              }
            />
          </View>
        ))}
      </Stack>
      <RemoveDialog
        group={group}
        person={leaver}
        onClose={() => setLeaver(undefined)}
      />
    </Card>
  );
}
