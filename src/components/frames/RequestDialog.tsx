import { useState, type ComponentProps } from 'react';
import { Dialog } from './Dialog';

export type RequestDialogProps = Omit<
  ComponentProps<typeof Dialog>,
  'onConfirm' | 'error'
> & {
  /** Gives nothing while there is nothing to ask for, and the dialog then stays. */
  request(): Promise<{ problem?: { message: string } }> | undefined;
  onDone?(): void;
};

/** A Dialog whose answer goes to the server: it closes on success, and shows a refusal until it is dismissed. */
export function RequestDialog({
  request,
  onDone,
  onHidden,
  ...dialog
}: RequestDialogProps) {
  const [error, setError] = useState<string>();

  async function confirm() {
    setError(undefined);
    const outcome = await request();
    if (outcome?.problem) {
      setError(outcome.problem.message);
    } else if (outcome) {
      dialog.onClose();
      onDone?.();
    }
  }

  function reset() {
    setError(undefined);
    onHidden?.();
  }

  return (
    <Dialog {...dialog} error={error} onConfirm={confirm} onHidden={reset} />
  );
}
