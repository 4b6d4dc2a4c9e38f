import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { HOUR, type Review } from '../../../domain';
import {
  Avatar,
  Card,
  IconButton,
  Row,
  Stack,
  Stars,
  Text,
} from '../../components';
import { useNow, useUserId } from '../../store';
import { spacing } from '../../theme';
import { dayWords } from '../../time';

type Props = { review: Review; onMenu(review: Review): void };

export const ReviewCard = memo(({ review, onMenu }: Props) => {
  const { userId, authorName, stars, text, createdAt, updatedAt } = review;
  const isMine = userId === useUserId();
  const day = dayWords(createdAt, useNow(HOUR));
  return (
    <Card role="listitem" padding="md" gap="xs">
      <Row gap="md">
        <Avatar id={userId} name={authorName} size={36} />
        <Stack gap="xxs" grow>
          <Text variant="label">
            {isMine ? `${authorName} (you)` : authorName}
          </Text>
          <Row wrap>
            <Stars value={stars} />
            <Text variant="caption" tone="muted">
              {updatedAt > createdAt ? `${day} · edited` : day}
            </Text>
          </Row>
        </Stack>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${isMine ? 'your' : `${authorName}’s`} review`}
          tone="hint"
          onPress={() => onMenu(review)}
          style={styles.options}
        />
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.xs },
});
