import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { makeStyles, useTheme } from '../../theme';

/** A hairline between rows; dashed above a receipt's total. */
export function Divider({ dashed }: { dashed?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.line, !dashed && styles.solid]}>
      {dashed && (
        <Svg width="100%" height={1}>
          <Line
            x2="100%"
            y1={0.5}
            y2={0.5}
            stroke={colors.outline}
            strokeDasharray="3 4"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, alignSelf: 'stretch' },
  solid: { backgroundColor: colors.divider },
}));
