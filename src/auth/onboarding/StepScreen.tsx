import { useState, type PropsWithChildren } from 'react';
import {
  Button,
  Header,
  ProblemNotice,
  ProgressBar,
  Screen,
} from '../../components';
import { SignOutDialog } from '../components/SignOutDialog';
import { useStep } from './useStep';

export default function StepScreen({ children }: PropsWithChildren) {
  const { number, count, problem, goOn } = useStep();
  const isLast = number === count;
  const [isLeaving, setLeaving] = useState(false);

  return (
    <Screen
      header={
        <Header
          title={`Step ${number} of ${count}`}
          onLeave={number === 1 ? () => setLeaving(true) : undefined}
        >
          <ProgressBar value={number / count} leading height={4} />
        </Header>
      }
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button
            label={isLast ? 'Let’s eat' : 'Continue'}
            variant={isLast ? 'gradient' : 'primary'}
            onPress={goOn}
          />
        </>
      }
    >
      {children}
      <SignOutDialog visible={isLeaving} onClose={() => setLeaving(false)} />
    </Screen>
  );
}
