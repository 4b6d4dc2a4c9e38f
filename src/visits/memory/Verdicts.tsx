import { sortBy, union } from 'es-toolkit';
import { personIn, type Dinner, type Group } from '../../../domain';
import { Avatar, FirstFew, Row, Stack, Stars, Text } from '../../components';
import { useNameOf } from '../../groups/useNameOf';
import { useUserId } from '../../store';
import { answerWords } from '../answerWords';

type Props = { group: Group; dinner: Dinner; stars: Record<string, number> };

/** Each member who answered or rated, my own line first. */
export function Verdicts({ group, dinner: { diners }, stars }: Props) {
  const userId = useUserId();
  const nameOf = useNameOf(group);
  const verdicts = union(Object.keys(diners), Object.keys(stars))
    .map(id => ({
      person: personIn(group, id),
      said: diners[id] && answerWords(diners[id]),
      rating: stars[id],
    }))
    .filter(({ said, rating }) => said || rating);
  const mineFirst = sortBy(verdicts, [
    ({ person }) => Number(person.id !== userId),
    ({ rating }) => Number(!rating),
    ({ person }) => person.name,
  ]);

  return (
    <FirstFew items={mineFirst} count={3}>
      {shown =>
        shown.map(({ person, said, rating }) => (
          <Row key={person.id}>
            <Avatar {...person} size={28} />
            <Stack gap="none" grow>
              <Row>
                <Text variant="label" grow numberOfLines={1}>
                  {nameOf(person.id)}
                </Text>
                {rating !== undefined && <Stars value={rating} />}
              </Row>
              {said ? (
                <Text variant="caption" tone="muted">
                  {said}
                </Text>
              ) : null}
            </Stack>
          </Row>
        ))
      }
    </FirstFew>
  );
}
