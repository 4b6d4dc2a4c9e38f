import {
  Card,
  EmptyState,
  Header,
  Loaded,
  Screen,
  Text,
} from '../../components';
import { BlockedPerson } from '../components/BlockedPerson';
import { useBlocks } from '../useBlocks';

export default function BlockedPeopleScreen() {
  const source = useBlocks();

  return (
    <Screen header={<Header title="Blocked people" />}>
      <Loaded
        source={source}
        empty={
          <EmptyState
            icon="happy-outline"
            title="You haven’t blocked anyone"
            hint="If somebody bothers you, block them from the menu of their message or review."
          />
        }
      >
        {blocks => (
          <>
            <Text tone="muted">
              You don’t see their messages or reviews. They haven’t been told.
            </Text>
            <Card>
              {blocks.map(block => (
                <BlockedPerson key={block.id} block={block} />
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
