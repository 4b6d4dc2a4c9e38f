import { StyleSheet } from 'react-native';
import { directionsUrl, type Place } from '../../../domain';
import { Button, Row } from '../../components';
import { useOpenLink } from './useOpenLink';

export function PlaceLinks({ place }: { place: Place }) {
  const openLink = useOpenLink();
  const links = [
    { label: 'Map', icon: 'map', url: directionsUrl(place) },
    {
      label: 'Call',
      icon: 'call',
      url: place.phone && `tel:${place.phone.replace(/[^\d+]/g, '')}`,
    },
    {
      label: 'Website',
      icon: 'globe-outline',
      url: place.website?.match(/^https?:\/\/.+/i)?.[0],
    },
  ] as const;
  return (
    <Row wrap>
      {links.map(({ url, ...button }) =>
        url ? (
          <Button
            key={button.label}
            {...button}
            variant="tinted"
            small
            style={styles.link}
            onPress={() => openLink(url)}
          />
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
