import { preferencesFeed } from '../../api/accounts';
import { Header, Loaded, Screen, SkeletonRows, Stack } from '../../components';
import { useFeed, useUserId } from '../../store';
import { TastesForm } from '../tastes/TastesForm';

export default function PreferencesScreen() {
  const preferences = useFeed(preferencesFeed(useUserId()));
  return (
    <Screen
      header={<Header title="Food preferences" />}
      scroll={false}
      padded={false}
    >
      <Loaded
        source={preferences}
        skeleton={
          <Stack padding="lg">
            <SkeletonRows />
          </Stack>
        }
      >
        {saved => <TastesForm saved={saved} />}
      </Loaded>
    </Screen>
  );
}
