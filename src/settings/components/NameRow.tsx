import { useState } from 'react';
import { ListRow } from '../../components';
import { NameSheet } from './NameSheet';

export function NameRow({ displayName }: { displayName: string }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="person-outline"
        title="Name"
        subtitle={displayName}
        chevron
        onPress={() => setEditing(true)}
      />
      <NameSheet
        displayName={displayName}
        visible={isEditing}
        onClose={() => setEditing(false)}
      />
    </>
  );
}
