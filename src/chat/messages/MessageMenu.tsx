import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import type { Group, Message } from '../../../domain';
import { Card, MenuSheet, Text, type MenuAction } from '../../components';
import { useSafetyMenu } from '../../safety';
import { copyText } from '../../sharing/copyText';
import { useOpenLink } from '../../sharing/useOpenLink';
import { useNow, useUserId } from '../../store';
import { dayAndTimeWords } from '../../time';
import { senderOf } from '../senderOf';
import type { Post } from './conversation';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { piecesOf } from './piecesOf';

type Props = { group: Group; post: Post | undefined; onClose(): void };

const copyAction = ({ body }: Message): MenuAction => ({
  label: 'Copy',
  icon: 'copy-outline',
  onPress: () => copyText('Message', body),
});

/** What can be done with a message, and the dialogs that follow. */
export function MessageMenu({ group, post, onClose }: Props) {
  const userId = useUserId();
  const now = useNow();
  const openLink = useOpenLink();
  const safety = useSafetyMenu();
  const [toDelete, setToDelete] = useState<Message>();

  function linkActions({ body }: Message) {
    const links = piecesOf(body).flatMap<MenuAction>(({ text, url }) =>
      url
        ? { label: `Open ${text}`, icon: 'link', onPress: () => openLink(url) }
        : [],
    );
    return uniqBy(links, ({ label }) => label);
  }

  function senderActions(message: Message): MenuAction[] {
    const sender = senderOf(group, message);
    if (sender.id === userId) {
      return [
        {
          label: 'Delete message',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => setToDelete(message),
        },
      ];
    }
    return safety.actionsFor(
      { kind: 'message', groupId: group.id, messageId: message.id },
      message.senderId ? sender : undefined,
    );
  }

  const actionsFor = ({ message, status }: Post) => [
    ...linkActions(message),
    copyAction(message),
    ...(status === 'sent' ? senderActions(message) : []),
  ];

  return (
    <>
      <MenuSheet
        visible={post !== undefined}
        title="Message"
        actions={post ? actionsFor(post) : []}
        onClose={onClose}
      >
        {post && (
          <Card tone="tint" padding="md" gap="xxs">
            <Text variant="caption" tone="muted">
              <Text bold>{senderOf(group, post.message).name}</Text> ·{' '}
              {dayAndTimeWords(post.message.createdAt, now)}
            </Text>
            <Text numberOfLines={3}>{post.message.body}</Text>
          </Card>
        )}
      </MenuSheet>
      <DeleteMessageDialog
        message={toDelete}
        onClose={() => setToDelete(undefined)}
      />
      {safety.dialogs}
    </>
  );
}
