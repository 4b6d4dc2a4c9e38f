import { StyleSheet } from 'react-native';
import { webUrl, type Place } from '../../../domain';
import { Pill, Touchable } from '../../components';
import { useOpenLink } from '../../sharing/useOpenLink';
import { usePlacePhoto } from '../usePlacePhoto';

/** Who took a photo, leading to it on Google Maps where Google gives a link. */
export function PhotoCredit({ place, index }: { place: Place; index: number }) {
  const openLink = useOpenLink();
  const { author } = usePlacePhoto(place, index);
  if (!author) {
    return null;
  }
  const url = webUrl(author.url);
  const words = `Photo by ${author.name}`;
  const pill = <Pill tone="overPhoto" label={words} style={styles.yielding} />;
  return url ? (
    <Touchable
      role="link"
      label={`${words}, on Google Maps`}
      onPress={() => openLink(url)}
      style={styles.yielding}
    >
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({ yielding: { flexShrink: 1 } });
