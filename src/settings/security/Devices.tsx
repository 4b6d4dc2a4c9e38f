import {
  AskFirst,
  Button,
  Card,
  ListRow,
  Loaded,
  SectionHeader,
  Skeleton,
  Text,
  toast,
} from '../../components';
import { useNow } from '../../store';
import { dayWords } from '../../time';
import { useDevices, useSignOutOthers } from './useDevices';

const PHONE = 'phone-portrait-outline';

export function Devices() {
  const { thisPhone, others } = useDevices();
  const signingOut = useSignOutOthers();
  const now = useNow();

  return (
    <>
      <SectionHeader title="Signed-in devices" />
      <Card>
        {thisPhone && (
          <ListRow icon={PHONE} title={thisPhone.model} subtitle="This phone" />
        )}
        <Loaded
          source={others}
          compact
          skeleton={<Skeleton width="60%" height={20} />}
          empty={<Text tone="muted">No other device is signed in.</Text>}
        >
          {devices =>
            devices.map(({ id, model, lastSeenAt }) => (
              <ListRow
                key={id}
                icon={PHONE}
                title={model}
                subtitle={`Last used: ${dayWords(lastSeenAt, now)}`}
              />
            ))
          }
        </Loaded>
        <AskFirst
          icon="log-out-outline"
          title="Sign out other devices?"
          message="They lose access at once, with their widgets and notifications. This phone stays signed in."
          confirmLabel="Sign them out"
          request={signingOut.run}
          onDone={() => toast('Your other devices are signed out')}
        >
          {ask => (
            <Button
              variant="tinted"
              label="Sign out other devices"
              onPress={ask}
            />
          )}
        </AskFirst>
      </Card>
    </>
  );
}
