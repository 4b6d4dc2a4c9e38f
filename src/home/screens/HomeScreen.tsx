import { OpenBills } from '../../bills/OpenBills';
import { Loaded, Screen, SkeletonCard } from '../../components';
import { useRefusedAnswers } from '../../groups/answers';
import { useInviteLinks } from '../../groups/join/useInviteLinks';
import { useLostGroups } from '../../groups/useLostGroups';
import { TonightLink } from '../../picks/tonight/TonightLink';
import { TonightPicks } from '../../picks/tonight/TonightPicks';
import { AfterDinnerCard } from '../../visits/AfterDinnerCard';
import { Greeting } from '../components/Greeting';
import { GroupList } from '../components/GroupList';
import { Hero } from '../components/Hero';
import { HowItWorks } from '../components/HowItWorks';
import { PICTURE_HEIGHT } from '../components/HungryCard';
import { QuickActions } from '../components/QuickActions';
import { useHome } from '../useHome';

export default function HomeScreen() {
  const { groups, isLoading } = useHome();
  // Home lies beneath every other screen, so it keeps watch for all of them.
  useInviteLinks();
  useLostGroups();
  useRefusedAnswers();

  const hero = isLoading ? (
    <SkeletonCard height={PICTURE_HEIGHT} />
  ) : (
    groups.data?.[0] && <Hero groups={groups.data} />
  );

  return (
    <Screen hero={<Greeting />}>
      {hero}
      <QuickActions isLeading={!hero} />
      <AfterDinnerCard />
      <Loaded
        source={groups}
        empty={
          <>
            <TonightPicks title="Tonight’s three picks" />
            <HowItWorks />
          </>
        }
      >
        {loaded => (
          <>
            <GroupList groups={loaded} />
            <OpenBills />
            <TonightLink />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
