import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { noticeLooks, type NoticeTone } from '../content/noticeLooks';
import { Button } from '../controls/Button';
import type { Action } from '../controls/useSinglePress';
import { Appear } from '../motion/Appear';

export type ToastOptions = { tone?: NoticeTone; action?: Action };

/** One toast. Taps pass through it, except on its action. */
export function ToastCard({
  message,
  tone = 'success',
  action,
}: ToastOptions & { message: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { icon, accent } = noticeLooks[tone];
  useAnnouncement(message);
  return (
    <Appear
      effect="fade"
      style={[
        styles.card,
        !action && styles.untouchable,
        { marginTop: top + spacing.sm },
      ]}
    >
      <Icon name={icon} size={22} tone={accent} />
      <Text
        role={tone === 'error' ? 'alert' : 'status'}
        variant="label"
        grow
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hideMessage();
            return action.onPress();
          }}
        />
      )}
    </Appear>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.track,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  untouchable: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.lg },
}));
