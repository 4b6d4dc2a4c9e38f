import { readInviteLink } from '../../../domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIncomingLink } from '../../store';

/** Opens Join for each invite link, including one that waited through sign-in and onboarding. */
export function useInviteLinks() {
  const navigation = useAppNavigation();
  useIncomingLink(readInviteLink, code =>
    navigation.navigate('Join', { code }),
  );
}
