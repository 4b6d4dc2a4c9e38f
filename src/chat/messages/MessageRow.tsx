import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Group } from '../../../domain';
import { Stack } from '../../components';
import { useUserId } from '../../store';
import { spacing } from '../../theme';
import { NewsCard } from '../news/NewsCard';
import { senderOf } from '../senderOf';
import type { Post } from './conversation';
import { DayDivider, UnreadDivider } from './Dividers';
import { MyMessage } from './MyMessage';
import { TheirMessage } from './TheirMessage';
import type { Line } from './timeline';

// The line is spread, so that a row whose own facts have not changed does not draw again.
type Props = Line & { group: Group; onChoose(post: Post): void };

export const MessageRow = memo(function ChatLine({
  group,
  onChoose,
  ...line
}: Props) {
  const { message } = line;
  const sender = senderOf(group, message);
  const isMine = useUserId() === sender.id;
  const openMenu = () => onChoose(line);

  return (
    <Stack style={line.opensRun ? styles.apart : styles.close}>
      {line.opensDay && <DayDivider at={message.createdAt} />}
      {line.opensUnread && <UnreadDivider />}
      {message.news ? (
        <NewsCard
          group={group}
          news={message.news}
          sender={sender}
          laterJoins={line.laterJoins}
        />
      ) : isMine ? (
        <MyMessage line={line} onOpenMenu={openMenu} />
      ) : (
        <TheirMessage line={line} sender={sender} onOpenMenu={openMenu} />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: spacing.md },
  close: { paddingTop: spacing.xxs },
});
