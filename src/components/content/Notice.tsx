import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Row';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { Button } from '../controls/Button';
import type { Action } from '../controls/useSinglePress';
import { noticeLooks, type NoticeTone } from './noticeLooks';

type Props = {
  message: string;
  /** A bold opening sentence. */
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Action;
};

/** A message in the flow of a screen; an error is announced as it appears. */
export function Notice({ message, title, tone = 'info', icon, action }: Props) {
  const { colors } = useTheme();
  const look = noticeLooks[tone];
  const urgent = tone === 'error';
  useAnnouncement(urgent ? message : undefined);
  return (
    <Row
      gap="md"
      align="start"
      padding="md"
      style={[styles.notice, { backgroundColor: colors[look.fill] }]}
    >
      <Icon name={icon ?? look.icon} tone={look.accent} />
      <Stack gap="none" align="start" grow>
        <Text role={urgent ? 'alert' : undefined}>
          {title ? <Text bold>{title} </Text> : null}
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            tone={look.accent}
            style={styles.action}
            {...action}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', borderRadius: radii.control },
  action: {
    alignItems: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
