import {
  FlexWidget,
  TextWidget,
  type ClickActionProps,
  type ColorProp,
  type FlexWidgetStyle,
} from 'react-native-android-widget';
import type { GlanceStanding } from '../../../../domain';
import type { Colors } from '../../../theme/colors';
import { gradients } from '../../../theme/gradients';

// The library calls these as plain functions: they may use no hook or fragment, nor return null.

export const plainFill = (color: string): FlexWidgetStyle => ({
  backgroundColor: color as ColorProp,
});

export const brandFill: FlexWidgetStyle = {
  backgroundGradient: {
    from: gradients.action[0],
    to: gradients.action[1],
    orientation: 'TL_BR',
  },
};

export const layout = {
  row: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 8,
  },
  rest: { flex: 1, width: 0 },
  button: {
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { height: 6, borderRadius: 3 },
} satisfies Record<string, FlexWidgetStyle>;

const BAR_WIDTH = 56;

interface WordsProps {
  text: string;
  color: string;
  size?: number;
  isBold?: boolean;
  lines?: number;
}

export function Words({
  text,
  color,
  size = 12,
  isBold,
  lines = 1,
}: WordsProps) {
  const fontWeight = isBold ? '700' : '400';
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{ color: color as ColorProp, fontSize: size, fontWeight }}
    />
  );
}

interface PillProps extends ClickActionProps {
  label: string;
  colors: Colors;
  isMain?: boolean;
}

export const Pill = ({ label, colors, isMain, ...click }: PillProps) => (
  <FlexWidget
    accessibilityLabel={label}
    {...click}
    style={{
      ...layout.rest,
      ...layout.button,
      ...(isMain ? brandFill : plainFill(colors.tint)),
    }}
  >
    <Words
      text={label}
      color={isMain ? colors.white : colors.action}
      size={16}
      isBold
    />
  </FlexWidget>
);

export const StandingLine = ({
  standing: { name, score, share },
  colors,
}: {
  standing: GlanceStanding;
  colors: Colors;
}) => (
  <FlexWidget style={layout.row}>
    <FlexWidget style={layout.rest}>
      <Words text={name} color={colors.ink} size={13} />
    </FlexWidget>
    <Words text={score} color={colors.action} isBold />
    <FlexWidget
      style={{ ...layout.bar, ...plainFill(colors.track), width: BAR_WIDTH }}
    >
      {share > 0 && (
        <FlexWidget
          style={{
            ...layout.bar,
            ...brandFill,
            width: Math.ceil(share * BAR_WIDTH),
          }}
        />
      )}
    </FlexWidget>
  </FlexWidget>
);
