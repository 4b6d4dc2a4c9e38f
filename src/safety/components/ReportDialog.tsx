import { useState } from 'react';
import {
  type ReportReason,
  reportReasons,
  type ReportSubject,
} from '../../../domain';
import { Chip, Dialog, Stack, toast } from '../../components';
import { useAction } from '../../store';

const reasonWords: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  abuse: 'Bullying or threats',
  offensive: 'Hateful or offensive',
  other: 'Something else',
};

type Props = { subject: ReportSubject | undefined; onClose(): void };

export function ReportDialog({ subject, onClose }: Props) {
  const { run, problem, clearProblem } = useAction('report');
  const [reason, setReason] = useState<ReportReason>();

  async function send() {
    if (subject && reason && !(await run({ subject, reason })).problem) {
      onClose();
      toast('Report sent. Thanks for telling us.');
    }
  }

  function reset() {
    setReason(undefined);
    clearProblem();
  }

  return (
    <Dialog
      visible={subject !== undefined}
      icon="flag-outline"
      title={subject ? `Report this ${subject.kind}?` : ''}
      message="We get a copy of it. Its author isn’t told who sent the report."
      confirmLabel="Send report"
      confirmDisabled={!reason}
      error={problem?.message}
      onConfirm={send}
      onClose={onClose}
      onHidden={reset}
    >
      <Stack gap="none" role="radiogroup" aria-label="What’s wrong with it?">
        {reportReasons.map(each => (
          <Chip
            key={each}
            role="radio"
            label={reasonWords[each]}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
