import { PaymentNamesRow } from '../../bills/PaymentNamesRow';
import { ListRow, Loaded, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { NotificationsRow } from '../../notifications/NotificationsRow';
import { SubscriptionRow } from '../../premium/SubscriptionRow';
import { BlockedPeopleRow } from '../../safety/BlockedPeopleRow';
import { AppearanceRow } from '../components/AppearanceRow';
import { Figures } from '../components/Figures';
import { NameRow } from '../components/NameRow';
import { ProfileHero } from '../components/ProfileHero';
import { SettingsGroup } from '../components/SettingsGroup';
import { SignOutRow } from '../components/SignOutRow';
import { LegalLinks } from '../LegalLinks';
import { useProfile } from '../useProfile';

export default function ProfileScreen() {
  const navigation = useAppNavigation();
  const { profile, figures, tastesSummary } = useProfile();

  return (
    <Screen hero={<ProfileHero user={profile.data} />}>
      <Loaded source={profile} compact>
        {({ displayName }) => (
          <>
            <Figures figures={figures} />
            <SettingsGroup title="You">
              <NameRow displayName={displayName} />
              <ListRow
                icon="restaurant-outline"
                title="Food preferences"
                subtitle={tastesSummary}
                chevron
                onPress={() => navigation.navigate('Preferences')}
              />
              <PaymentNamesRow />
              <NotificationsRow />
            </SettingsGroup>
            <SettingsGroup title="Account">
              <SubscriptionRow />
              <ListRow
                icon="shield-checkmark-outline"
                title="Sign-in & Security"
                chevron
                onPress={() => navigation.navigate('Security')}
              />
              <BlockedPeopleRow />
              <ListRow
                icon="file-tray-full-outline"
                title="What Tallyfork stores about me"
                chevron
                onPress={() => navigation.navigate('StoredData')}
              />
            </SettingsGroup>
          </>
        )}
      </Loaded>
      <SettingsGroup title="This phone">
        <AppearanceRow />
        <SignOutRow />
      </SettingsGroup>
      <LegalLinks />
    </Screen>
  );
}
