import { ActivityIndicator } from 'react-native';
import { Card, Dish, Row, Slider, Stack, Text } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import {
  distanceUnit,
  formatDistance,
  obstacleWords,
  SearchCenterButton,
  type SearchCenter,
} from '../../../location';
import { makeStyles, spacing, useTheme } from '../../../theme';
import { nearestStop, radiusStops } from '../filterScales';
import type { FilterProps } from '../useVoteChoices';

const stops = radiusStops[distanceUnit];

export function WhereCard({
  where,
  filters: { radiusKm },
  onChange,
}: FilterProps & { where: SearchCenter }) {
  const { RadiusMap } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { center, obstacle } = where;
  const radius = formatDistance(radiusKm);
  return (
    <Card padding="none" gap="none">
      <Stack gap="xs" align="center" justify="center" style={styles.map}>
        {center ? (
          <RadiusMap center={center} radiusKm={radiusKm} />
        ) : (
          <>
            {obstacle ? (
              <Dish name="pin" size={40} />
            ) : (
              <ActivityIndicator aria-hidden color={colors.brand} />
            )}
            <Text tone="muted" align="center">
              {obstacle ? obstacleWords[obstacle] : 'Finding you…'}
            </Text>
          </>
        )}
      </Stack>
      <Stack gap="none" style={styles.controls}>
        <Row justify="between" style={styles.labels}>
          <SearchCenterButton where={where} />
          <Text variant="label" tone="action" tabular style={styles.radius}>
            {radius}
          </Text>
        </Row>
        <Slider
          label="Distance"
          value={nearestStop(stops, radiusKm)}
          valueText={radius}
          min={0}
          max={stops.length - 1}
          onChange={stop => onChange({ radiusKm: stops[stop] ?? radiusKm })}
        />
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { minHeight: 100, backgroundColor: colors.tint },
  controls: { paddingHorizontal: spacing.lg },
  // Both are taller than they look, to be easy to touch, so they can sit closer.
  labels: { marginBottom: -spacing.md, zIndex: 1, pointerEvents: 'box-none' },
  radius: { flexShrink: 0 },
}));
