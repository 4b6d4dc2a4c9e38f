import { useState } from 'react';
import { isTrading, type Place } from '../../../domain';
import { Appear, Icon, Row, Stack, Text, Touchable } from '../../components';
import { useNow } from '../../store';
import { makeStyles, radii, spacing, touchSize } from '../../theme';
import { OpenStatus } from '../components/OpenStatus';
import { hoursWords } from '../hoursWords';
import { weekWords } from './weekWords';

/** Whether it is open now, unfolding into the whole week. */
export function WeekHours({ place }: { place: Place }) {
  const styles = useStyles();
  const now = useNow();
  const [isUnfolded, setUnfolded] = useState(false);
  const { lead, rest = '' } = hoursWords(place, now);
  const status = (
    <Stack grow>
      <OpenStatus place={place} />
    </Stack>
  );

  if (!place.periods?.length || !isTrading(place)) {
    return <Row style={styles.status}>{status}</Row>;
  }
  return (
    <>
      <Touchable
        label={`${lead}${rest}. The week’s hours`}
        aria-expanded={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
        style={styles.status}
      >
        {status}
        <Icon
          name={isUnfolded ? 'chevron-up' : 'chevron-down'}
          size={18}
          tone="hint"
        />
      </Touchable>
      {isUnfolded && (
        <Appear
          effect="fade"
          role="list"
          aria-label="Hours"
          style={styles.week}
        >
          {weekWords(place, now).map(({ name, hours, isToday }) => (
            <Row
              key={name}
              accessible
              role="listitem"
              align="start"
              justify="between"
              style={[styles.day, isToday && styles.today]}
            >
              <Text bold={isToday} tone={isToday ? 'action' : 'muted'}>
                {isToday ? 'Today' : name}
              </Text>
              <Text bold={isToday} align="right" tabular>
                {hours}
              </Text>
            </Row>
          ))}
        </Appear>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  status: { minHeight: touchSize, flexDirection: 'row', alignItems: 'center' },
  week: { marginHorizontal: -spacing.sm, marginBottom: spacing.sm },
  day: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumb,
  },
  today: { backgroundColor: colors.tint },
}));
