import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useIsOnline = () =>
  useAppSelector(state => state.session.isOnline);

export function selectUserId({ session }: RootState) {
  if (!session.userId) {
    throw new Error('Only signed-in screens have a user.');
  }
  return session.userId;
}

export const useUserId = () => useAppSelector(selectUserId);
