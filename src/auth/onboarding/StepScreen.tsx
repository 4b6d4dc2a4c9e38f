import { useState, type PropsWithChildren } from 'react';
import {
  Button,
  Header,
  ProblemNotice,
  ProgressBar,
  Screen,
} from '../../components';
import { SignOutDialog } from '../components/SignOutDialog';
import { steps, type StepName } from './introduction';
import { useStep } from './useStep';

export default function StepScreen({
  step,
  children,
}: PropsWithChildren<{ step: StepName }>) {
  const { number, isLast, problem, goOn } = useStep(step);
  const [isLeaving, setLeaving] = useState(false);

  return (
    <Screen
      header={
        <Header
          title={`Step ${number} of ${steps.length}`}
          onLeave={number === 1 ? () => setLeaving(true) : undefined}
        >
          <ProgressBar value={number / steps.length} leading height={4} />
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
