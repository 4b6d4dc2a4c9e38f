import { StyleSheet, View } from 'react-native';
import { isTimeToPay, isTooEarlyToSetOff, MINUTE } from '../../../domain';
import { Button, Card, ListRow, Pill, Text } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GoogleCredit, placeName, PlacePhoto, usePlace } from '../../places';
import { spacing } from '../../theme';
import { dayAndTimeWords } from '../../time';
import type { Table } from '../nextTable';
import { PICTURE_HEIGHT } from './HungryCard';

function wordsFor({ mealAt }: Table, now: number) {
  if (isTimeToPay({ mealAt }, now)) {
    return { status: 'At the table', action: 'The bill' };
  }
  const when = mealAt > now + MINUTE && dayAndTimeWords(mealAt, now);
  return {
    status: when ? `Decided · ${when}` : 'Decided',
    action: isTooEarlyToSetOff({ mealAt }, now) ? 'View' : 'Let’s go',
  };
}

/** Where a group is about to eat, so that nobody has to look for the result. */
export function TableCard({ table, now }: { table: Table; now: number }) {
  const { group, voteId, placeId } = table;
  const { status, action } = wordsFor(table, now);
  const navigation = useAppNavigation();
  const place = usePlace(placeId);
  return (
    <Card padding="none" gap="none">
      <View style={styles.picture}>
        <PlacePhoto place={place.data} placeId={placeId} />
        <Pill
          tone="overPhoto"
          icon="trophy"
          iconTone="starOnPhoto"
          label={status}
          style={styles.when}
        />
      </View>
      <ListRow
        title={placeName(place)}
        subtitle={
          <>
            <Text tone="muted" numberOfLines={1}>
              {group.name}
            </Text>
            {place.data && (
              <GoogleCredit place={place.data} numberOfLines={2} />
            )}
          </>
        }
        accessory={
          <Button
            small
            label={action}
            onPress={() =>
              navigation.navigate('Vote', { groupId: group.id, voteId })
            }
          />
        }
        style={styles.words}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_HEIGHT },
  when: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  words: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
