import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing, useTheme } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { useSinglePress, type PressHandler } from '../controls/useSinglePress';
import { LightStatusBar } from './LightStatusBar';
import { StatusBarShade } from './StatusBarShade';

type Props = {
  /** Stays at the top and clears the status bar itself: a Header. */
  header?: ReactNode;
  /** Scrolls with the content, edge to edge and under the status bar: a GradientHeader or a photo. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /** Turn off around a FlatList or a layout that fills the screen. */
  scroll?: boolean;
  /** Turn off for no gutters, gaps or bottom inset, as around a list or a nested Screen. */
  padded?: boolean;
  /** Paints the whole screen in the gradient. */
  gradient?: boolean;
  /** Pull to refresh; spins until the promise it returns has settled. */
  onRefresh?: PressHandler;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

const InsideScreen = createContext(false);

/** The frame of every screen, and of a tab inside one: safe areas, keyboard, gutters and 12 between children. */
export function Screen({
  header,
  hero,
  footer,
  scroll = true,
  padded = true,
  gradient,
  onRefresh,
  scrollRef,
  contentStyle,
  testID,
  children,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nested = useContext(InsideScreen);
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [scrolled, setScrolled] = useState(false);
  const refresh = useSinglePress(() => onRefresh?.());
  const top = header || hero || nested ? 0 : insets.top;
  const bottom = aboveTabBar ? 0 : insets.bottom;

  const content = (
    <>
      {hero}
      <View
        style={[
          scroll ? styles.atLeastFull : styles.full,
          padded && [
            styles.padded,
            { paddingBottom: spacing.lg + (footer ? 0 : bottom) },
          ],
          contentStyle,
        ]}
      >
        {children}
      </View>
    </>
  );

  return (
    <InsideScreen value>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!nested}
        // The keyboard covers the home bar, so the room kept for that goes under it.
        keyboardVerticalOffset={Math.min(spacing.md - bottom, 0)}
        testID={testID}
        style={[
          styles.page,
          gradient && styles.underGradient,
          {
            paddingTop: top,
            paddingLeft: nested ? undefined : insets.left,
            paddingRight: nested ? undefined : insets.right,
          },
        ]}
      >
        {gradient && (
          <>
            <Gradient direction="diagonal" />
            <LightStatusBar />
          </>
        )}
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEventThrottle={32}
            onScroll={
              hero
                ? event =>
                    setScrolled(event.nativeEvent.contentOffset.y > spacing.lg)
                : undefined
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.atLeastFull}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refresh.pending}
                  onRefresh={refresh.press}
                  tintColor={colors.brand}
                  colors={[colors.brand]}
                />
              )
            }
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {hero ? <StatusBarShade visible={scrolled} /> : null}
        {footer ? (
          <View
            style={[
              styles.footer,
              !gradient && styles.bar,
              { paddingBottom: Math.max(bottom, spacing.md) },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </InsideScreen>
  );
}

const useStyles = makeStyles(({ colors, gradients, shadows }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  underGradient: { backgroundColor: gradients.action[0] },
  full: { flex: 1 },
  atLeastFull: { flexGrow: 1 },
  padded: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  bar: { backgroundColor: colors.card, boxShadow: shadows.bar },
}));
