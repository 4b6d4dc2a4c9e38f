import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { hasRoomForGroup, type GroupType } from '../../domain';
import { profileFeed } from '../api/accounts';
import { isPassing } from '../api/problems';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAction, useFeed, useNow, useUserId } from '../store';
import { useMyGroups } from './useMyGroups';

/** Makes a group and opens its invite, or resolves with what went wrong. */
export function useCreateGroup() {
  const navigation = useAppNavigation();
  const { run } = useAction('createGroup');
  // An id is kept until the server has answered, so trying again after a lost reply makes no second one.
  const ids = useRef<Partial<Record<GroupType, string>>>({}).current;

  return async function create(type: GroupType, name?: string) {
    const groupId = (ids[type] ??= nanoid());
    const { problem } = await run({ groupId, type, name });
    if (!problem || !isPassing(problem)) {
      delete ids[type];
    }
    if (!problem) {
      navigation.navigate('Group', { groupId, tab: 'members' });
    }
    return problem;
  };
}

/** As far as the phone knows, which spares someone naming a group that the server would refuse. */
export function useHasRoomForGroup() {
  const userId = useUserId();
  const now = useNow();
  const profile = useFeed(profileFeed(userId)).data;
  const owned = useMyGroups().data?.filter(({ ownerId }) => ownerId === userId);
  return !profile || !owned || hasRoomForGroup(profile, owned.length, now);
}
