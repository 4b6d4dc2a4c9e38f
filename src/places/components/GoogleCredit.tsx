import { compact } from 'es-toolkit';
import type { Place } from '../../../domain';
import { Text, type TextProps } from '../../components';
import { usePlacePhoto } from '../usePlacePhoto';

type Props = TextProps & {
  /** Left out under a list, whose thumbnails leave their authors to the larger view. */
  place?: Place | null;
  /** For a page whose photos carry their own credits. */
  withoutPhoto?: boolean;
};

/** Google's terms ask for this wherever its content shows. */
export function GoogleCredit({ place, withoutPhoto, ...text }: Props) {
  const author = usePlacePhoto(withoutPhoto ? null : place).author?.name;
  const providers = place?.attributions?.map(({ name }) => name) ?? [];
  return (
    <Text variant="caption" tone="muted" {...text}>
      {compact([
        'Google Maps',
        ...providers,
        author && `Photo by ${author}`,
      ]).join(' · ')}
    </Text>
  );
}
