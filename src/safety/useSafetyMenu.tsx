import { useState } from 'react';
import type { ReportSubject } from '../../domain';
import type { MenuAction } from '../components';
import { BlockDialog, type Author } from './components/BlockDialog';
import { ReportDialog } from './components/ReportDialog';

/**
 * Report and Block, for the menu of something that another person wrote.
 * Draw `dialogs` above the list rather than in a row, since blocking takes the row away.
 */
export function useSafetyMenu() {
  const [reported, setReported] = useState<ReportSubject>();
  const [blocked, setBlocked] = useState<Author>();

  function actionsFor(subject: ReportSubject, author?: Author): MenuAction[] {
    const report: MenuAction = {
      label: `Report ${subject.kind}`,
      icon: 'flag-outline',
      onPress: () => setReported(subject),
    };
    return author
      ? [
          report,
          {
            label: `Block ${author.name}`,
            icon: 'ban-outline',
            destructive: true,
            onPress: () => setBlocked(author),
          },
        ]
      : [report];
  }

  const dialogs = (
    <>
      <ReportDialog subject={reported} onClose={() => setReported(undefined)} />
      <BlockDialog author={blocked} onClose={() => setBlocked(undefined)} />
    </>
  );

  return { actionsFor, dialogs };
}
