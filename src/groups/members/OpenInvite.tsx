import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { inviteLink, inviteMessage, type Group } from '../../../domain';
import {
  Button,
  CodeBoxes,
  Row,
  Text,
  toast,
  Touchable,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { copyText } from '../../sharing/copyText';
import { useNow, useUserId } from '../../store';
import { radii, spacing, useTheme } from '../../theme';
import { inviteLifeWords } from '../groupWords';
import { NewCodeButton } from './NewCodeButton';

const QR_SIZE = 148;

export function OpenInvite({ group }: { group: Group }) {
  const { colors } = useTheme();
  const { links } = useServices();
  const isOwner = useUserId() === group.ownerId;
  const timeLeft = group.inviteExpires - useNow();
  const code = group.inviteCode;
  const message = inviteMessage(links.origin, group);
  const share = () =>
    links
      .share(message)
      .catch(() =>
        toast('Sharing didn’t open. Use Copy instead.', { tone: 'error' }),
      );

  return (
    <>
      <Text variant="title" align="center" heading>
        Invite your people
      </Text>
      {/* Black on white in both themes: some cameras cannot read it the other way round. */}
      <View accessible role="img" aria-label="Invite QR code" style={styles.qr}>
        <QRCode
          value={inviteLink(links.origin, code)}
          size={QR_SIZE}
          quietZone={spacing.lg}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <Touchable
        label={`Copy code ${[...code].join(' ')}`}
        onPress={() => copyText('Code', code)}
      >
        <CodeBoxes code={code} />
      </Touchable>
      <Row gap="xs" justify="center" wrap>
        <Text tone="muted">
          {inviteLifeWords(timeLeft)}
          {isOwner && ' ·'}
        </Text>
        {isOwner && <NewCodeButton groupId={group.id} />}
      </Row>
      <Row gap="md">
        <Button
          grow
          label="Copy"
          spokenLabel="Copy invite"
          variant="tinted"
          icon="copy-outline"
          onPress={() => copyText('Invite', message)}
        />
        <Button grow label="Share link" icon="share-outline" onPress={share} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.control },
});
