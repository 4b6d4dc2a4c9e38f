import { useState } from 'react';
import { SignOutDialog } from '../../auth/components/SignOutDialog';
import { ListRow } from '../../components';

export function SignOutRow() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        destructive
        onPress={() => setAsking(true)}
      />
      <SignOutDialog visible={isAsking} onClose={() => setAsking(false)} />
    </>
  );
}
