import {
  CommonActions,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useAppNavigation } from '../navigation/useAppNavigation';

type Opener = RouteProp<Record<string, { ownPlaceIds?: string[] } | undefined>>;

/** Places picked by name for this screen. They live in its route's `ownPlaceIds`, which the search screen keeps up to date. */
export function useOwnPlaces(max: number) {
  const navigation = useAppNavigation();
  const { key, params } = useRoute<Opener>();
  const ids = params?.ownPlaceIds ?? [];
  return {
    ids,
    pick: () =>
      navigation.navigate('PickPlaces', {
        openerKey: key,
        ownPlaceIds: ids,
        max,
      }),
    set: (ownPlaceIds: string[]) =>
      navigation.dispatch(CommonActions.setParams({ ownPlaceIds })),
  };
}
