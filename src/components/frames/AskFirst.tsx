import { useState, type ReactNode } from 'react';
import { RequestDialog, type RequestDialogProps } from './RequestDialog';

type Props = Omit<RequestDialogProps, 'visible' | 'onClose' | 'children'> & {
  /** Draws the control that opens the dialog. */
  children(ask: () => void): ReactNode;
};

/** A control together with the RequestDialog that it opens. */
export function AskFirst({ children, ...dialog }: Props) {
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      {children(() => setAsking(true))}
      <RequestDialog
        {...dialog}
        visible={isAsking}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
