import { IconCircle } from '../../components';
import { NameField } from '../../settings/components/NameField';
import { Question } from '../components/Question';
import { useStep } from './useStep';

export function NameQuestion() {
  const { goOn } = useStep();
  return (
    <>
      <Question
        picture={<IconCircle dish="wave" size={80} />}
        title="What’s your name?"
      >
        It’s how your friends will see you.
      </Question>
      <NameField onSubmit={goOn} />
    </>
  );
}
