import Clipboard from '@react-native-clipboard/clipboard';
import { Button, Card, Notice, Row, Screen } from '../../components';
import type { ScreenProps } from '../../types/navigation';
import { CodeField } from '../join/CodeField';
import { JoinHeader } from '../join/JoinHeader';
import { JoinProblem } from '../join/JoinProblem';
import { ScanWindow } from '../join/ScanWindow';
import { useCamera } from '../join/useCamera';
import { useJoin } from '../join/useJoin';

const readClipboard = () => Clipboard.getString().catch(() => '');

export default function JoinScreen(props: ScreenProps<'Join'>) {
  const { code, problem, preview, isInvited, canRetry, ...entry } =
    useJoin(props);
  const camera = useCamera();
  const action = preview?.isMember ? 'Open group' : 'Join group';

  return (
    <Screen
      hero={<JoinHeader isInvited={isInvited} preview={preview} />}
      footer={
        <Button
          label={canRetry ? 'Retry' : action}
          busy={entry.isBusy}
          onPress={entry.join}
        />
      }
    >
      <Card gap="lg">
        {camera.status === 'on' && (
          <ScanWindow onScan={entry.scan} onFail={camera.fail} />
        )}
        <CodeField
          code={code}
          invalid={problem !== undefined && !canRetry}
          autoFocus={!props.route.params?.code}
          onChangeText={entry.type}
          onSubmitEditing={entry.join}
        />
        {problem && <JoinProblem {...problem} />}
        <Row gap="md">
          <Button
            grow
            small
            label="Paste"
            variant="tinted"
            icon="clipboard-outline"
            onPress={() => readClipboard().then(entry.paste)}
          />
          {camera.status !== 'unavailable' && (
            <Button
              grow
              small
              variant="tinted"
              {...(camera.status === 'on'
                ? { label: 'Stop', icon: 'close', onPress: camera.close }
                : { label: 'Scan QR', icon: 'scan', onPress: camera.open })}
            />
          )}
        </Row>
      </Card>
      {camera.status === 'unavailable' && (
        <Notice
          icon="camera-outline"
          message="Tallyfork can’t use the camera. Type the code that’s under the QR code instead."
          action={{ label: 'Open Settings', onPress: camera.openSettings }}
        />
      )}
    </Screen>
  );
}
