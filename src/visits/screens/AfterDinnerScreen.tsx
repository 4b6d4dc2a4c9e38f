import { useRef, useState } from 'react';
import { visitFeed } from '../../api/visits';
import { EmptyState, Loaded, Sheet } from '../../components';
import { useFeed, useUserId } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { answerWords } from '../answerWords';
import { Questions } from '../question/Questions';
import { Thanks } from '../question/Thanks';
import { VisitRow } from '../VisitRow';

/** The after-dinner question for one visit, as a sheet over whichever screen opened it. */
export default function AfterDinnerScreen({
  navigation,
  route,
}: ScreenProps<'AfterDinner'>) {
  const source = useFeed(visitFeed(useUserId(), route.params.visitId));
  const [isOpen, setOpen] = useState(true);
  const [answeredId, setAnsweredId] = useState<string>();
  const isAnswered = answeredId === route.params.visitId;
  const rating = useRef<{ placeId: string; stars: number }>(undefined);
  const close = () => setOpen(false);

  function leave() {
    if (rating.current) {
      navigation.replace('ReviewEditor', rating.current);
    } else {
      navigation.goBack();
    }
  }

  return (
    <Sheet
      visible={isOpen}
      title={isAnswered ? 'Thank you!' : 'How was it?'}
      onClose={close}
      onHidden={leave}
    >
      <Loaded
        source={
          source.data?.status === 'calledOff'
            ? { ...source, data: null }
            : source
        }
        compact
        empty={
          <EmptyState
            compact
            dish="calendar"
            title="Nothing to answer"
            hint="That dinner is no longer in your history."
          />
        }
      >
        {visit => (
          <>
            <VisitRow
              visit={visit}
              note={isAnswered ? answerWords(visit) : undefined}
            />
            {isAnswered ? (
              <Thanks
                onClose={close}
                onRate={stars => {
                  rating.current = { placeId: visit.placeId, stars };
                  close();
                }}
              />
            ) : (
              <Questions
                key={visit.id}
                visit={visit}
                onAnswered={() => setAnsweredId(visit.id)}
                onClose={close}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
