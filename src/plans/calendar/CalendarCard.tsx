import type { Plan, PlanKey } from '../../../domain';
import { Button, Card, ListRow, Notice } from '../../components';
import { useCalendarCopy } from './useCalendarCopy';

const obstacleWords = {
  denied:
    'Tallyfork isn’t allowed to use your calendar. Allow full access in Settings, then try again.',
  noCalendar:
    'This phone has no calendar to add to. Set one up in its calendar app, then try again.',
  failed: 'Your calendar couldn’t be changed. Try again.',
};

const offers = {
  refresh: {
    title: 'In your calendar',
    label: 'Update',
    spokenLabel: 'Update calendar',
  },
  update: {
    title: 'Changed since you added it',
    label: 'Update',
    spokenLabel: 'Update calendar',
  },
  remove: {
    title: 'Still in your calendar',
    label: 'Remove',
    spokenLabel: 'Remove from calendar',
  },
};

type Props = { planKey: PlanKey; plan: Plan | null };

export function CalendarCard({ planKey, plan }: Props) {
  const { entries, isAdded, isCurrent, obstacle, sync, openSettings } =
    useCalendarCopy(planKey, plan);
  if (entries.length === 0 && (!isAdded || isCurrent)) {
    return null;
  }

  const isOneByOne =
    plan?.repeat === 'monthly' && entries[0]?.repeat === 'none';
  const whenStale = plan ? offers.update : offers.remove;
  const { title, ...button } = isCurrent ? offers.refresh : whenStale;

  return (
    <>
      {obstacle && (
        <Notice
          tone={obstacle === 'failed' ? 'error' : 'warning'}
          message={obstacleWords[obstacle]}
          action={
            obstacle === 'denied'
              ? { label: 'Open Settings', onPress: openSettings }
              : undefined
          }
        />
      )}
      {isAdded ? (
        <Card padding="md">
          <ListRow
            icon={isCurrent ? 'checkmark' : 'calendar'}
            title={title}
            subtitle={isOneByOne ? 'Twelve months at a time' : undefined}
            accessory={
              <Button
                small
                variant={isCurrent ? 'link' : 'tinted'}
                {...button}
                onPress={sync}
              />
            }
          />
        </Card>
      ) : (
        <Button
          variant="tinted"
          icon="calendar"
          label="Add to calendar"
          onPress={sync}
        />
      )}
    </>
  );
}
