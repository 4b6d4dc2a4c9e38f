import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Visit } from '../../../domain';
import { Card } from '../../components';
import { useMoment } from '../../moments/useMoment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../../places';

type Props = { visit: Visit; canRise: boolean };

/** Opens the question when tapped, and by itself once, while the dinner is fresh. */
export function WaitingQuestion({ visit, canRise }: Props) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { isNew, markSeen } = useMoment(
    `question/${visit.id}`,
    visit.askAt ?? 0,
  );

  function open() {
    markSeen();
    navigation.navigate('AfterDinner', { visitId: visit.id });
  }

  const rise = useEffectEvent(open);
  const shouldRise = canRise && isFocused && isNew;
  useEffect(() => {
    if (shouldRise) {
      rise();
    }
  }, [shouldRise]);

  return (
    <Card padding="md">
      <PlaceRow
        place={visit.placeId}
        overline="How was it?"
        subtitle="Three quick answers"
        chevron
        onPress={open}
      />
    </Card>
  );
}
