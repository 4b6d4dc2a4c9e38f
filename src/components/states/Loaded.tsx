import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

export type Loadable<T> = {
  data: T | undefined;
  status: 'loading' | 'ready' | 'offline' | 'error';
  problem?: { message: string };
  retry(): void;
};

type Props<T> = {
  source: Loadable<T>;
  skeleton?: ReactNode;
  /** Shown for null or an empty list. Left out, an empty list goes to the children. */
  empty?: ReactNode;
  /** Draws the offline and error states small, for one section of a screen. */
  compact?: boolean;
  /** Left out where the caller draws the data itself, and wants only the other states. */
  children?: (data: NonNullable<T>) => ReactNode;
};

/** Draws data whenever there is some, and otherwise its loading, empty, offline or error state. */
export function Loaded<T>({
  source,
  skeleton = <SkeletonRows />,
  empty,
  compact,
  children,
}: Props<T>): ReactNode {
  const { data, status, problem } = source;
  if (data !== undefined && data !== null) {
    const emptyList = Array.isArray(data) && data.length === 0;
    return emptyList && empty !== undefined ? empty : children?.(data);
  }
  if (data === null || status === 'ready') {
    return empty;
  }
  if (status === 'loading') {
    return skeleton;
  }
  const retry = {
    label: 'Retry',
    icon: 'refresh',
    variant: 'tinted',
    onPress: () => source.retry(),
  } as const;
  return status === 'offline' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="No connection"
      hint="This will load as soon as you’re back online."
      action={retry}
      compact={compact}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn’t load"
      hint={problem?.message ?? 'Give it another go in a moment.'}
      action={retry}
      compact={compact}
    />
  );
}
