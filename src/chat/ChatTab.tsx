import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { Group } from '../../domain';
import { EmptyState, Loaded, Screen } from '../components';
import { Composer } from './composer/Composer';
import { ChatSkeleton } from './messages/ChatSkeleton';
import type { Post } from './messages/conversation';
import { MessageList } from './messages/MessageList';
import { MessageMenu } from './messages/MessageMenu';
import type { Line } from './messages/timeline';
import { useChat } from './useChat';

export function ChatTab({ group }: { group: Group }) {
  const { lines, history } = useChat(group);
  const [chosen, setChosen] = useState<Post>();
  const list = useRef<FlatList<Line>>(null);
  // A page of nothing but blocked people's messages still needs the list, to reach the page before.
  const hasList = Boolean(lines.data?.length) || history.hasMore;
  const showLatest = () =>
    list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <>
      <Screen
        scroll={!hasList}
        padded={false}
        footer={<Composer group={group} onSent={showLatest} />}
      >
        <Loaded
          source={lines}
          skeleton={<ChatSkeleton />}
          empty={
            hasList ? undefined : (
              <EmptyState
                dish="speech"
                title="Say hello"
                hint="Talk it over here. Votes, winners and plans show up too."
              />
            )
          }
        >
          {shown => (
            <MessageList
              ref={list}
              group={group}
              lines={shown}
              history={history}
              onChoose={setChosen}
              onShowLatest={showLatest}
            />
          )}
        </Loaded>
      </Screen>
      <MessageMenu
        group={group}
        post={chosen}
        onClose={() => setChosen(undefined)}
      />
    </>
  );
}
