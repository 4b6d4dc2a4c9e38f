import { View } from 'react-native';
import { Avatar, Gradient, type Face } from '../../components';
import { backdrops, makeStyles, radii } from '../../theme';

const RING_SIZE = 104;
const BAND = 4;

export function RingedAvatar(face: Face) {
  const styles = useStyles();
  return (
    <Gradient colors={backdrops.amber} direction="diagonal" style={styles.band}>
      <View style={[styles.band, styles.gap]}>
        <Avatar {...face} size={RING_SIZE - 4 * BAND} />
      </View>
    </Gradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: { padding: BAND, borderRadius: radii.round },
  gap: { backgroundColor: colors.white },
}));
