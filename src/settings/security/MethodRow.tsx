import type { PropsWithChildren } from 'react';
import type { AuthMethod } from '../../../domain';
import { addressFor } from '../../api/signIn';
import { ListRow, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { methodLooks } from './methodLooks';

type Props = PropsWithChildren<{ method: AuthMethod; isLinked: boolean }>;

export function MethodRow({ method, isLinked, children }: Props) {
  const { backend } = useServices();
  const { name, icon } = methodLooks[method];
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={
        <Text tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {isLinked ? (addressFor(backend, method) ?? 'Linked') : 'Not linked'}
        </Text>
      }
      accessory={children}
    />
  );
}
