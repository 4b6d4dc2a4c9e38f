import type { ReactNode } from 'react';
import { Text, Touchable } from '../../components';
import { useOpenLink } from '../../sharing/useOpenLink';
import { makeStyles, radii, spacing } from '../../theme';
import { piecesOf } from './piecesOf';

type Props = {
  body: string;
  side: 'mine' | 'theirs';
  /** Who and when, said before the words. */
  spokenIntro: string;
  opensRun: boolean;
  onOpenMenu(): void;
  /** Drawn above the words. */
  children?: ReactNode;
};

/** A message's words. To a screen reader it is one button, whose menu also holds its links. */
export function Bubble({
  body,
  side,
  spokenIntro,
  opensRun,
  onOpenMenu,
  children,
}: Props) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const isMine = side === 'mine';
  return (
    <Touchable
      label={`${spokenIntro}: ${body}`}
      accessibilityHint="Shows what you can do with this message"
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, styles[side], !opensRun && styles[`${side}InRun`]]}
    >
      {children}
      <Text variant="lead" tone={isMine ? 'onAction' : 'ink'}>
        {piecesOf(body).map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              tone={isMine ? 'onAction' : 'action'}
              onPress={() => openLink(url)}
              onLongPress={onOpenMenu}
              style={styles.link}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    // Stacked accents would otherwise spill over the neighbours.
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 20,
  },
  mine: { borderBottomRightRadius: radii.tag, backgroundColor: colors.action },
  mineInRun: { borderTopRightRadius: radii.tag },
  theirs: {
    borderBottomLeftRadius: radii.tag,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  theirsInRun: { borderTopLeftRadius: radii.tag },
  link: { textDecorationLine: 'underline' },
}));
