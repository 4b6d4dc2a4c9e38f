import { useState } from 'react';
import {
  reportReasons,
  type ReportReason,
  type ReportSubject,
} from '../../../domain';
import { Chip, RequestDialog, Stack, toast } from '../../components';
import { useAction } from '../../store';

const reasonWords: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  abuse: 'Bullying or threats',
  offensive: 'Hateful or offensive',
  other: 'Something else',
};

type Props = { subject: ReportSubject | undefined; onClose(): void };

export function ReportDialog({ subject, onClose }: Props) {
  const { run } = useAction('report');
  const [reason, setReason] = useState<ReportReason>();

  return (
    <RequestDialog
      visible={subject !== undefined}
      icon="flag-outline"
      title={subject ? `Report this ${subject.kind}?` : ''}
      message="We get a copy of it. Its author isn’t told who sent the report."
      confirmLabel="Send report"
      confirmDisabled={!reason}
      request={() => subject && reason && run({ subject, reason })}
      onDone={() => toast('Report sent. Thanks for telling us.')}
      onClose={onClose}
      onHidden={() => setReason(undefined)}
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
    </RequestDialog>
  );
}
