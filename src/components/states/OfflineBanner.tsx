import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { makeStyles, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';

type Props = { visible: boolean; children?: ReactNode };

const MESSAGE = 'You’re offline. Showing what’s saved.';

/** A strip beneath the app that covers nothing. Wrap the navigator in it, so that it takes over the bottom inset. */
export function OfflineBanner({ visible, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetsAbove = useMemo(
    () => (visible ? { ...insets, bottom: 0 } : insets),
    [insets, visible],
  );
  useAnnouncement(visible ? MESSAGE : undefined);
  return (
    <>
      <SafeAreaInsetsContext.Provider value={insetsAbove}>
        {children}
      </SafeAreaInsetsContext.Provider>
      {visible && (
        <View
          role="status"
          style={[
            styles.strip,
            { paddingBottom: Math.max(insets.bottom, spacing.sm) },
          ]}
        >
          <Icon name="cloud-offline-outline" size={16} tone="white" />
          <Text variant="tag" tone="white">
            {MESSAGE}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.onWhite,
  },
}));
