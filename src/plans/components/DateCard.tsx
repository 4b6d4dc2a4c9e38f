import { StyleSheet } from 'react-native';
import type { Group } from '../../../domain';
import { Card, Stack, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlacePhoto, usePlace } from '../../places';
import { dateKeyOf, type PlanDate } from '../planDate';
import { DateRow } from './DateRow';
import { RsvpPicker } from './RsvpPicker';

type Props = { group: Group; date: PlanDate; isNext: boolean };

/** A date in the list. The next one leads with its place's picture, and can be answered on the spot. */
export function DateCard({ group, date, isNext }: Props) {
  const navigation = useAppNavigation();
  const { placeId } = date.dinner;
  const place = usePlace(placeId);
  const open = () => navigation.navigate('Plan', dateKeyOf(date));
  return (
    <Card padding="none" gap="none">
      {isNext && placeId && (
        <Touchable
          aria-hidden
          tabIndex={-1}
          label={date.plan.title}
          onPress={open}
          style={styles.photo}
        >
          <PlacePhoto place={place.data} placeId={placeId} />
        </Touchable>
      )}
      <Stack padding="md">
        <DateRow group={group} date={date} onPress={open} />
        {isNext && <RsvpPicker date={date} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { height: 120 } });
