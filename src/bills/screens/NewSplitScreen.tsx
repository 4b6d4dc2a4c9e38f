import { dinnerFeed } from '../../api/dinners';
import { Header, Loaded, Screen } from '../../components';
import { useGroup } from '../../groups/useGroup';
import { gather, useFeed } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { SplitEditor } from '../editor/SplitEditor';

export default function NewSplitScreen({ route }: ScreenProps<'NewSplit'>) {
  const { groupId, dinnerId } = route.params;
  const group = useGroup(groupId);
  const dinner = useFeed(
    dinnerId ? dinnerFeed({ groupId, dinnerId }) : undefined,
  );

  // The form starts from who went, so it waits for the dinner.
  if (group.data && (!dinnerId || dinner.status === 'ready')) {
    return <SplitEditor group={group.data} dinner={dinner.data ?? undefined} />;
  }
  return (
    <Screen header={<Header title="Split the bill" leave="close" />}>
      <Loaded source={gather({ group, dinner })} />
    </Screen>
  );
}
