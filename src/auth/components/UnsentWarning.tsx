import { Notice } from '../../components';
import { useAppSelector } from '../../store';

/** What leaving this account would lose, if anything. */
export function UnsentWarning() {
  const count = useAppSelector(state => state.outbox.items.length);
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={
        count === 1
          ? '1 item hasn’t been sent yet. Sign out now and it’s lost.'
          : `${count} items haven’t been sent yet. Sign out now and they’re lost.`
      }
    />
  );
}
