import { useWatch } from 'react-hook-form';
import type { Face } from '../../../domain';
import { IconCircle } from '../../components';
import { NameField } from '../../settings/components/NameField';
import {
  RING_SIZE,
  RingedAvatar,
} from '../../settings/components/RingedAvatar';
import { useUserId } from '../../store';
import { Question } from '../components/Question';
import type { Introduction } from './introduction';
import { useStep } from './useStep';

export function NameQuestion({ photoUrl }: Pick<Face, 'photoUrl'>) {
  const userId = useUserId();
  const name = useWatch<Introduction, 'displayName'>({ name: 'displayName' });
  const { goOn } = useStep('Name');
  return (
    <>
      <Question
        picture={
          photoUrl || name.trim() ? (
            <RingedAvatar id={userId} name={name} photoUrl={photoUrl} />
          ) : (
            <IconCircle dish="wave" size={RING_SIZE} />
          )
        }
        title="What’s your name?"
      >
        It’s how your friends will see you.
      </Question>
      <NameField onSubmit={goOn} />
    </>
  );
}
