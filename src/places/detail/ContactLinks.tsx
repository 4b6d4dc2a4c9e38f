import { callUrl, webUrl, type Place } from '../../../domain';
import { IconButton } from '../../components';
import { useOpenLink } from '../../sharing/useOpenLink';

/** Call and Website, where the place has them; its parent lays them out. */
export function ContactLinks({ place }: { place: Place }) {
  const openLink = useOpenLink();
  const links = [
    { label: 'Call', icon: 'call', url: callUrl(place.phone) },
    { label: 'Website', icon: 'globe-outline', url: webUrl(place.website) },
  ] as const;
  return links.map(({ url, ...button }) =>
    url ? (
      <IconButton
        key={button.label}
        {...button}
        variant="tinted"
        onPress={() => openLink(url)}
      />
    ) : null,
  );
}
