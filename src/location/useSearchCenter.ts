import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { distanceKm, type AddressMatch } from '../../domain';
import { useServices } from '../context/ServicesContext';
import type { Fix } from '../services/location';
import { useAppDispatch, useAppSelector } from '../store';
import { addressChosen, nearMeChosen } from './state';

/** A phone at rest reports smaller moves than this. */
const MOVED_FROM_KM = 0.2;

const pointOf = (fix: Fix | 'locating' | undefined) =>
  typeof fix === 'object' ? fix : undefined;

/**
 * Where to look for places: the address last chosen, or else the phone's location, which it asks for on mounting.
 * Hand the result to a SearchCenterButton and a SearchCenterSheet.
 */
export function useSearchCenter() {
  const { locator } = useServices();
  const dispatch = useAppDispatch();
  const address = useAppSelector(state => state.searchCenter.address);
  const [fix, setFix] = useState<Fix | 'locating'>();
  const [isChoosing, setChoosing] = useState(false);
  const lastLocating = useRef<Promise<Fix>>(undefined);

  async function locate() {
    setFix('locating');
    lastLocating.current = locator.locate();
    const found = await lastLocating.current;
    setFix(found);
    return pointOf(found);
  }

  const followsPhone = !address;
  const locateUnlessKnown = useEffectEvent(() => pointOf(fix) ?? locate());
  useEffect(() => {
    if (followsPhone) {
      locateUnlessKnown();
    }
  }, [followsPhone]);

  // A tab stays mounted while the phone travels, so a location once given is checked at each return to the app.
  const catchUp = useEffectEvent(async () => {
    const before = followsPhone ? pointOf(fix) : undefined;
    if (!before) {
      return;
    }
    const found = await locator.locate();
    if (
      found === 'denied' ||
      distanceKm(before, pointOf(found) ?? before) >= MOVED_FROM_KM
    ) {
      setFix(found);
    }
  });
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') {
        catchUp();
      }
    });
    return () => watch.remove();
  }, []);

  return {
    center: address?.center ?? pointOf(fix),
    addressLabel: address?.label,
    isLocating: fix === 'locating',
    /** Why the phone's location is unknown. */
    obstacle: fix === 'denied' || fix === 'unavailable' ? fix : undefined,
    isChoosing,
    startChoosing: () => setChoosing(true),
    stopChoosing: () => setChoosing(false),

    /** Waits for a fix that is on its way. With no centre to give, it opens the sheet. */
    async requireCenter() {
      const center = address?.center ?? pointOf(await lastLocating.current);
      setChoosing(!center);
      return center;
    },

    async chooseNearMe() {
      if (await locate()) {
        dispatch(nearMeChosen());
        setChoosing(false);
      }
    },

    chooseAddress(chosen: AddressMatch) {
      dispatch(addressChosen({ ...chosen, chosenAt: Date.now() }));
      setChoosing(false);
    },
  };
}

export type SearchCenter = ReturnType<typeof useSearchCenter>;
