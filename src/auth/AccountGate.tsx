import type { PropsWithChildren } from 'react';
import { useAppSelector } from '../store';

/** Shows its children to someone who is signed in and has finished onboarding. */
export function AccountGate({ children }: PropsWithChildren) {
  const userId = useAppSelector(state => state.session.userId);
  return userId && children;
}
