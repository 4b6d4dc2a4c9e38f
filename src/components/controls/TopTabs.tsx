import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Badge } from '../content/Badge';
import { Touchable } from './Touchable';

type Tab<T> = { value: T; label: string; count?: number };

type Props<T> = {
  tabs: readonly Tab<T>[];
  value: T;
  onChange: (value: T) => void;
};

/** Underlined tabs beneath a header, each with a count of what is new; five fit 320 pt. */
export function TopTabs<T extends string>({ tabs, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ value: tab, label, count = 0 }) => (
        <Touchable
          key={tab}
          role="tab"
          label={count > 0 ? `${label}, ${count} new` : label}
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={styles.tab}
        >
          <View style={styles.name}>
            <Text
              variant="label"
              tone={tab === value ? 'action' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
            <Badge count={count} style={styles.badge} />
          </View>
          {tab === value && <View style={styles.underline} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  name: { minWidth: 40, maxWidth: '100%', alignItems: 'center' },
  badge: { position: 'absolute', top: -14, right: -13 },
  underline: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radii.tag,
    borderTopRightRadius: radii.tag,
    backgroundColor: colors.brand,
  },
}));
