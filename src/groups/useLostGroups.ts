import { CommonActions, type NavigationState } from '@react-navigation/native';
import { differenceBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Group } from '../../domain';
import { feedFrom, isOfGroup } from '../api/feeds';
import { reconnect } from '../api/network';
import { toast } from '../components';
import { useServices } from '../context/ServicesContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import {
  groupForgotten,
  useAppDispatch,
  useAppSelector,
  useUserId,
} from '../store';
import { useMyGroups } from './useMyGroups';

/** A screen belongs to a group when its route has that `groupId`. */
const closeScreensOf = (groupId: string) => (state: NavigationState) => {
  const routes = state.routes.filter(
    ({ params }) =>
      !(params && 'groupId' in params && params.groupId === groupId),
  );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

/** A change that gets one listener refused can leave the list's listener silent, so the list is asked for again. */
function useRecheckWhenRefused(groups: Group[] = []) {
  const { backend } = useServices();
  const isRefused = useAppSelector(({ liveFeeds }) =>
    Object.entries(liveFeeds).some(
      ([key, { problem }]) =>
        problem?.reason === 'notAllowed' &&
        groups.some(({ id }) => isOfGroup(feedFrom(key), id)),
    ),
  );
  useEffect(() => {
    if (isRefused) {
      reconnect(backend);
    }
  }, [backend, isRefused]);
}

/**
 * Closes the screens and drops the data of each group that goes from my list. The list starts as the
 * phone's own copy, so this also catches what happened while the app was closed.
 */
export function useLostGroups() {
  const dispatch = useAppDispatch();
  const stack = useAppNavigation().getParent();
  const userId = useUserId();
  const groups = useMyGroups().data;
  const known = useRef<Group[]>([]);
  useRecheckWhenRefused(groups);

  const forget = useEffectEvent(({ id, name, ownerId }: Group) => {
    stack?.dispatch(closeScreensOf(id));
    dispatch(groupForgotten({ groupId: id }));
    // An owner can only have left or deleted it, and that dialog has told them.
    if (ownerId !== userId) {
      toast(`You’re no longer in ${name}`, { tone: 'info' });
    }
  });

  useEffect(() => {
    if (groups) {
      for (const lost of differenceBy(known.current, groups, ({ id }) => id)) {
        forget(lost);
      }
      known.current = groups;
    }
  }, [groups]);
}
