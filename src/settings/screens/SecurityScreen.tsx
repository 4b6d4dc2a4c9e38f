import { providers } from '../../../domain';
import { profileFeed } from '../../api/accounts';
import { Header, Loaded, Screen, Text } from '../../components';
import { useFeed, useUserId } from '../../store';
import { SettingsGroup } from '../components/SettingsGroup';
import { DeleteAccountRow } from '../deletion/DeleteAccountRow';
import { Devices } from '../security/Devices';
import { EmailRow } from '../security/EmailRow';
import { ProviderRow } from '../security/ProviderRow';

export default function SecurityScreen() {
  const profile = useFeed(profileFeed(useUserId()));

  return (
    <Screen header={<Header title="Sign-in & Security" />}>
      <Loaded source={profile} compact>
        {({ authMethods: linked }) => (
          <>
            <SettingsGroup title="Ways to sign in">
              {providers.map(provider => (
                <ProviderRow
                  key={provider}
                  provider={provider}
                  linked={linked}
                />
              ))}
              <EmailRow isLinked={linked.includes('email')} />
            </SettingsGroup>
            {linked.length === 1 && (
              <Text tone="muted">
                Your only way in can’t be removed. Link another, and you’ll
                never be locked out.
              </Text>
            )}
          </>
        )}
      </Loaded>
      <Devices />
      <SettingsGroup title="Your account">
        <DeleteAccountRow />
      </SettingsGroup>
    </Screen>
  );
}
