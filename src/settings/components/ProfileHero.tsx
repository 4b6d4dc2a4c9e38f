import moment from 'moment';
import type { User } from '../../../domain';
import { GradientHeader, Stack, Text } from '../../components';
import { RingedAvatar } from './RingedAvatar';

export function ProfileHero({ user }: { user: User | null | undefined }) {
  if (!user) {
    return <GradientHeader title="Profile" leave="none" />;
  }
  return (
    <GradientHeader overlap>
      <Stack gap="xs" align="center">
        <RingedAvatar
          id={user.id}
          name={user.displayName}
          photoUrl={user.photoUrl}
        />
        <Text variant="hero" tone="white" align="center" heading>
          {user.displayName}
        </Text>
        <Text tone="white" align="center">
          At the table since {moment(user.createdAt).format('MMMM YYYY')}
        </Text>
      </Stack>
    </GradientHeader>
  );
}
