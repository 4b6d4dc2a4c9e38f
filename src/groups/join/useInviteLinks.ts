import { useEffect, useState } from 'react';
import { readInviteLink } from '../../../domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIncomingLink } from '../../store';

/** Opens Join for each invite link, including one that waited through sign-in and onboarding. */
export function useInviteLinks() {
  const navigation = useAppNavigation();
  const [code, setCode] = useState<string>();
  useIncomingLink(readInviteLink, setCode);

  // One render later, because a stack that is still mounting writes its first state over any move.
  useEffect(() => {
    if (code) {
      navigation.navigate('Join', { code });
      setCode(undefined);
    }
  }, [code, navigation]);
}
