import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Group, SeatedDinner } from '../../../domain';
import { useDinnerBill } from '../../bills/useDinnerBill';
import { Button, Card, Row, Stack } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { placeName, usePlace } from '../../places';
import { spacing } from '../../theme';
import { DinnerPhoto } from './DinnerPhoto';
import { useMembersStars } from './useMembersStars';
import { Verdicts } from './Verdicts';
import { WhoWent } from './WhoWent';

type Props = { group: Group; dinner: SeatedDinner };

export const DinnerCard = memo(function PastDinner({ group, dinner }: Props) {
  const navigation = useAppNavigation();
  const bill = useDinnerBill(group, dinner.id);
  const { placeId } = dinner;
  const place = usePlace(placeId);
  const stars = useMembersStars(group, placeId);
  return (
    <Card padding="none" gap="none">
      <DinnerPhoto placeId={placeId} stars={Object.values(stars)} />
      <Stack gap="sm" padding="md" style={styles.body}>
        <WhoWent group={group} dinner={dinner} />
        <Verdicts group={group} dinner={dinner} stars={stars} />
        <Row align="stretch" style={styles.actions}>
          {place.data !== null && (
            <Button
              variant="tinted"
              small
              grow
              label="Go again"
              spokenLabel={`Go again to ${placeName(place)}`}
              onPress={() =>
                navigation.navigate('NewVote', {
                  groupId: group.id,
                  ownPlaceIds: [placeId],
                })
              }
            />
          )}
          <Button
            variant="outline"
            small
            grow
            {...bill}
            spokenLabel={`${bill.label} from ${placeName(place)}`}
          />
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { paddingTop: spacing.xs },
  actions: { marginTop: spacing.xs },
});
