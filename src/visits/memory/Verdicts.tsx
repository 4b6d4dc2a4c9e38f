import { sortBy, union } from 'es-toolkit';
import { useState } from 'react';
import { personIn, type Dinner, type Group } from '../../../domain';
import { Avatar, Button, Row, Stack, Stars, Text } from '../../components';
import { useNameOf } from '../../groups/useNameOf';
import { useUserId } from '../../store';
import { answerWords } from '../answerWords';

const SHOWN_AT_FIRST = 3;

type Props = { group: Group; dinner: Dinner; stars: Record<string, number> };

/** Each member who answered or rated, my own line first. */
export function Verdicts({ group, dinner: { diners }, stars }: Props) {
  const userId = useUserId();
  const nameOf = useNameOf(group);
  const [isUnfolded, setUnfolded] = useState(false);
  const verdicts = union(Object.keys(diners), Object.keys(stars))
    .map(id => ({
      person: personIn(group, id),
      said: diners[id] && answerWords(diners[id]),
      rating: stars[id],
    }))
    .filter(({ said, rating }) => said || rating);
  const shown = sortBy(verdicts, [
    ({ person }) => Number(person.id !== userId),
    ({ rating }) => Number(!rating),
    ({ person }) => person.name,
  ]).slice(0, isUnfolded ? undefined : SHOWN_AT_FIRST);

  return (
    <>
      {shown.map(({ person, said, rating }) => (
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
      ))}
      {shown.length < verdicts.length && (
        <Button
          variant="link"
          small
          label={`Show ${verdicts.length - shown.length} more`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
