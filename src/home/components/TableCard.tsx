import { StyleSheet, View } from 'react-native';
import { MINUTE } from '../../../domain';
import { Button, Card, ListRow, Pill, Text } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GoogleCredit, placeName, PlacePhoto, usePlace } from '../../places';
import { spacing } from '../../theme';
import { dayAndTimeWords } from '../../time';
import type { Table } from '../nextTable';
import { PICTURE_HEIGHT } from './PromptCard';

/** Where a group is about to eat, so that nobody has to look for the result. */
export function TableCard({ table, now }: { table: Table; now: number }) {
  const { group, voteId, placeId, mealAt } = table;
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
          label={
            mealAt > now + MINUTE
              ? `Decided · ${dayAndTimeWords(mealAt, now)}`
              : 'Decided'
          }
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
            {place.data && <GoogleCredit />}
          </>
        }
        accessory={
          <Button
            small
            label="Let’s go"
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
