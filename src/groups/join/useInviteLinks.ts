import { readInviteLink } from '../../../domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLinkedScreen } from '../../navigation/useLinkedScreen';

/** Opens Join for each invite link, including one that waited through sign-in and onboarding. */
export function useInviteLinks() {
  const navigation = useAppNavigation();
  useLinkedScreen(readInviteLink, code =>
    navigation.navigate('Join', { code }),
  );
}
