import { compact } from 'es-toolkit';
import { View } from 'react-native';
import type { Person } from '../../domain';
import { Avatar, Icon, Touchable } from '../components';
import { useUserId } from '../store';
import { AmountRow } from './AmountRow';

type Props = {
  person: Person;
  figure?: string;
  status?: string;
  tone: 'action' | 'success';
  isTicked: boolean;
  /** Left out where the tick is not this person's to change. */
  onToggle?: () => void;
};

/** A person, their amount and a tick, which a screen reader says together. */
export function ShareRow({
  person,
  figure,
  status,
  tone,
  isTicked,
  onToggle,
}: Props) {
  const name = person.id === useUserId() ? `${person.name} (you)` : person.name;
  const row = (
    <AmountRow
      leading={<Avatar {...person} />}
      title={name}
      subtitle={status}
      figure={figure}
      trailing={
        <Icon
          name={
            isTicked
              ? 'checkmark-circle'
              : onToggle
                ? 'ellipse-outline'
                : 'time-outline'
          }
          size={26}
          tone={isTicked ? tone : 'outline'}
        />
      }
    />
  );
  return onToggle ? (
    <Touchable
      role="checkbox"
      label={compact([name, figure, status]).join(', ')}
      aria-checked={isTicked}
      onPress={onToggle}
    >
      {row}
    </Touchable>
  ) : (
    <View accessible>{row}</View>
  );
}
