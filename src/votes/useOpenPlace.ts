import type { Vote } from '../../domain';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { voteKeyOf } from './voteKeyOf';

export function useOpenPlace(vote: Vote) {
  const navigation = useAppNavigation();
  return (placeId: string) =>
    navigation.navigate('Place', { placeId, vote: voteKeyOf(vote) });
}
