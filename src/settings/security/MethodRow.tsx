import {
  useCallback,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import type { AuthMethod } from '../../../domain';
import { onTokenChange } from '../../api/network';
import { addressFor } from '../../api/signIn';
import { ListRow, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { methodLooks } from './methodLooks';

type Props = PropsWithChildren<{ method: AuthMethod; isLinked: boolean }>;

export function MethodRow({ method, isLinked, children }: Props) {
  const { backend } = useServices();
  const { name, icon } = methodLooks[method];
  const address = useSyncExternalStore(
    useCallback(notify => onTokenChange(backend, notify), [backend]),
    () => addressFor(backend, method),
  );
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={
        <Text tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {isLinked ? (address ?? 'Linked') : 'Not linked'}
        </Text>
      }
      accessory={children}
    />
  );
}
