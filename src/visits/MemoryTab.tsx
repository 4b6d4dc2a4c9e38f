import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Group } from '../../domain';
import { EmptyState, Screen, SkeletonCard } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PlacePages } from '../places/components/PlacePages';
import { DinnerCard } from './memory/DinnerCard';
import { PHOTO_HEIGHT } from './memory/DinnerPhoto';
import { TimelineStop } from './memory/TimelineStop';
import { useMemory } from './memory/useMemory';

/** A group's dinners as a timeline, newest first. */
export function MemoryTab({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const dinners = useMemory(group.id);
  return (
    <Screen scroll={false} padded={false}>
      <PlacePages
        source={dinners}
        bottomInset={bottom}
        renderItem={({ item }) => (
          <TimelineStop at={item.mealAt}>
            <DinnerCard group={group} dinner={item} />
          </TimelineStop>
        )}
        skeleton={<SkeletonCard height={PHOTO_HEIGHT} />}
        empty={
          <EmptyState
            dish="camera"
            title="No dinners to look back on"
            hint="Every meal together is kept here, with who went and what they thought."
            action={{
              label: 'Pick a place',
              onPress: () =>
                navigation.navigate('NewVote', { groupId: group.id }),
            }}
          />
        }
      />
    </Screen>
  );
}
