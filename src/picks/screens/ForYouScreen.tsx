import { useState } from 'react';
import { Header, Screen, TopTabs } from '../../components';
import { usePaidFeature } from '../../premium/usePaidFeature';
import { ForOneGroup } from '../components/ForOneGroup';
import { Upsell } from '../components/Upsell';
import { GroupPicksTab } from '../group/GroupPicksTab';
import { InsightsTab } from '../insights/InsightsTab';
import { MyPicksTab } from '../mine/MyPicksTab';

const tabs = [
  { value: 'mine', label: 'My picks' },
  { value: 'group', label: 'Group picks' },
  { value: 'insights', label: 'Insights' },
] as const;

export default function ForYouScreen() {
  const { isUnlocked, unlockThen } = usePaidFeature('picks');
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>('mine');
  const [groupId, setGroupId] = useState<string>();

  if (!isUnlocked) {
    return <Upsell onUnlock={() => unlockThen()} />;
  }
  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <Header title="For you" leave="none">
          <TopTabs tabs={tabs} value={tab} onChange={setTab} />
        </Header>
      }
    >
      {tab === 'mine' ? (
        <MyPicksTab />
      ) : (
        <ForOneGroup
          groupId={groupId}
          onChoose={setGroupId}
          Tab={tab === 'group' ? GroupPicksTab : InsightsTab}
        />
      )}
    </Screen>
  );
}
