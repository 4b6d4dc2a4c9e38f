import type { ReactNode } from 'react';
import {
  EmptyState,
  Header,
  Loaded,
  Screen,
  SkeletonCard,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Source } from '../../store';

interface Props<Data> {
  source: Source<Data | null>;
  title: string | undefined;
  children(data: Data): ReactNode;
}

/** Its children draw a whole screen. Until they can, it draws one that says why not. */
export function VoteLoaded<Data>({
  source,
  title = 'Vote',
  children,
}: Props<Data>) {
  const navigation = useAppNavigation();
  if (source.data) {
    return children(source.data);
  }
  const gone = (
    <EmptyState
      dish="lock"
      title="This vote is no longer here"
      hint="Its dinner was called off, or you’re no longer in its group."
      action={{
        label: 'Go to Home',
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
  return (
    <Screen header={<Header title={title} />}>
      {source.problem?.reason === 'notAllowed' ? (
        gone
      ) : (
        <Loaded
          source={source}
          skeleton={<SkeletonCard height={380} />}
          empty={gone}
        >
          {children}
        </Loaded>
      )}
    </Screen>
  );
}
