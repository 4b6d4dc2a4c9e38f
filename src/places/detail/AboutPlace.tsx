import { StyleSheet } from 'react-native';
import type { Place } from '../../../domain';
import { Card, Divider, Row, Stack, Text } from '../../components';
import { spacing } from '../../theme';
import { FactLine } from '../components/FactLine';
import { GoogleCredit } from '../components/GoogleCredit';
import { PlaceFacts } from '../components/PlaceFacts';
import { RatingPill } from '../components/RatingPill';
import { ContactLinks } from './ContactLinks';
import { WeekHours } from './WeekHours';

/** All that Google says of a place, together and above its credit. */
export function AboutPlace({ place }: { place: Place }) {
  return (
    <>
      <Stack gap="xxs">
        <Text variant="hero" heading>
          {place.name}
        </Text>
        <Row justify="between" wrap>
          <PlaceFacts place={place} variant="lead" withoutRating />
          <RatingPill place={place} />
        </Row>
      </Stack>
      <Card padding="xs">
        <Stack gap="none" style={styles.rows}>
          <WeekHours place={place} />
          <Divider />
          <Row style={styles.address}>
            <Stack gap="xxs" grow>
              <FactLine icon="location" tone="action">
                {place.address || 'No address listed'}
              </FactLine>
              <GoogleCredit place={place} withoutPhoto style={styles.credit} />
            </Stack>
            <ContactLinks place={place} />
          </Row>
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.md },
  address: { paddingVertical: spacing.md },
  credit: { paddingLeft: spacing.xxl },
});
