import { peopleIn, refusals } from '../../../domain';
import { useUnreadCount } from '../../chat/unread/useUnreadCount';
import {
  EmptyState,
  Faces,
  Header,
  Loaded,
  Row,
  Screen,
  TopTabs,
  Touchable,
} from '../../components';
import type { ScreenProps } from '../../types/navigation';
import { GroupMenu } from '../manage/GroupMenu';
import { groupTabs } from '../tabs';
import { useGroup } from '../useGroup';

export default function GroupScreen({
  navigation,
  route: { params },
}: ScreenProps<'Group'>) {
  const source = useGroup(params.groupId);
  const group = source.data;
  const { value, Content } =
    groupTabs.find(tab => tab.value === params.tab) ?? groupTabs[0];
  const isChatting = value === 'chat';
  const unread = useUnreadCount(group);
  const tabs = groupTabs.map(tab =>
    tab.value === 'chat' && !isChatting ? { ...tab, count: unread } : tab,
  );

  return (
    <Screen
      scroll={false}
      padded={!group}
      header={
        <Header
          title={group?.name}
          right={
            group &&
            (isChatting ? (
              <Touchable
                label="See who’s here"
                onPress={() => navigation.setParams({ tab: 'members' })}
              >
                <Row justify="end">
                  <Faces people={peopleIn(group)} max={3} size={26} />
                </Row>
              </Touchable>
            ) : (
              <GroupMenu group={group} />
            ))
          }
        >
          {group !== null && (
            <TopTabs
              tabs={tabs}
              value={value}
              onChange={tab => navigation.setParams({ tab })}
            />
          )}
        </Header>
      }
    >
      <Loaded
        source={source}
        empty={
          <EmptyState
            dish="wave"
            title={refusals.notMember}
            hint="Ask someone in it for a new invite."
            action={{ label: 'Back to Home', onPress: navigation.popToTop }}
          />
        }
      >
        {loaded => <Content key={loaded.id} group={loaded} />}
      </Loaded>
    </Screen>
  );
}
