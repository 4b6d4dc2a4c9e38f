import { type ComponentProps, type ReactNode, useState } from 'react';
import type { ActionName, RequestOf } from '../../../domain';
import { Dialog } from '../../components';
import { useAction } from '../../store';

type Props<Name extends ActionName> = Pick<
  ComponentProps<typeof Dialog>,
  'title' | 'message' | 'dish' | 'confirmLabel' | 'cancelLabel'
> & {
  action: Name;
  input: RequestOf<Name>;
  /** Draws the control that asks. */
  children(ask: () => void): ReactNode;
};

/** Says what will happen before the server is asked to do it, and shows a refusal in the same dialog. */
export function ConfirmAction<Name extends ActionName>({
  action,
  input,
  children,
  ...words
}: Props<Name>) {
  const [isAsking, setAsking] = useState(false);
  const task = useAction(action);

  function ask() {
    task.clearProblem();
    setAsking(true);
  }

  async function confirm() {
    const { problem } = await task.run(input);
    setAsking(problem !== undefined);
  }

  return (
    <>
      {children(ask)}
      <Dialog
        {...words}
        visible={isAsking}
        error={task.problem?.message}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
