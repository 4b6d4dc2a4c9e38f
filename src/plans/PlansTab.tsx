import { FlatList, StyleSheet } from 'react-native';
import type { Group } from '../../domain';
import { Button, EmptyState, Loaded, Screen, Stack } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { GoogleCredit, usePlace } from '../places';
import { spacing } from '../theme';
import { DateCard } from './components/DateCard';
import { LaterDatesButton } from './components/LaterDatesButton';
import { DATES_AT_A_TIME, useComingDates } from './useComingDates';

/** Every plan's coming dates, soonest first. */
export function PlansTab({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const source = useComingDates(group.id);
  const dates = source.data ?? [];
  const next = dates.find(({ dinner }) => !dinner.isSkipped);
  const pictured = usePlace(next?.dinner.placeId).data;

  return (
    <Screen
      scroll={false}
      padded={false}
      footer={
        <Button
          label="Plan a dinner"
          icon="calendar"
          onPress={() =>
            navigation.navigate('PlanEditor', { groupId: group.id })
          }
        />
      }
    >
      <FlatList
        data={dates}
        keyExtractor={({ dinner }) => dinner.id}
        renderItem={({ item }) => (
          <DateCard group={group} date={item} isNext={item === next} />
        )}
        // A row that is drawn may cost a Google look-up.
        initialNumToRender={DATES_AT_A_TIME}
        windowSize={3}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Loaded
            source={source}
            empty={
              <EmptyState
                dish="calendar"
                title="Nothing planned yet"
                hint="Set a date, just once or every week, and vote on the place nearer the time."
              />
            }
          />
        }
        ListFooterComponent={
          <Stack>
            <LaterDatesButton source={source} />
            {dates.some(({ dinner }) => dinner.placeId) && (
              <GoogleCredit place={pictured} align="center" />
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
