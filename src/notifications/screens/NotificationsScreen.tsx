import { topics } from '../../../domain';
import { Header, Loaded, Notice, Screen, SwitchRow } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useMyGroups } from '../../groups/useMyGroups';
import { SettingsGroup } from '../../settings/components/SettingsGroup';
import { useAppSelector } from '../../store';
import { PermissionOffer } from '../PermissionOffer';
import { topicWords } from '../topicWords';
import { useNotificationSettings } from '../useNotificationSettings';

export default function NotificationsScreen() {
  const { source, isOn, isMuted, toggleTopic, toggleMute } =
    useNotificationSettings();
  const groups = useMyGroups().data ?? [];
  const { links } = useServices();
  const isDenied = useAppSelector(state => state.pushPermission === 'denied');

  return (
    <Screen header={<Header title="Notifications" />}>
      <PermissionOffer
        title="Never miss a vote."
        message="Hear when one starts, and answer without opening the app."
      />
      {isDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title="Notifications are off on this phone."
          message="Allow them for Tallyfork in Settings."
          action={{ label: 'Open Settings', onPress: links.openSettings }}
        />
      )}
      <Loaded source={source}>
        {() => (
          <>
            <SettingsGroup title="Tell me about">
              {topics.map(topic => (
                <SwitchRow
                  key={topic}
                  {...topicWords[topic]}
                  value={isOn(topic)}
                  onChange={() => toggleTopic(topic)}
                />
              ))}
            </SettingsGroup>
            {groups.length > 0 && (
              <SettingsGroup title="From these groups">
                {groups.map(({ id, name }) => (
                  <SwitchRow
                    key={id}
                    label={name}
                    hint={isMuted(id) ? 'Muted' : undefined}
                    icon={
                      isMuted(id)
                        ? 'notifications-off-outline'
                        : 'people-outline'
                    }
                    value={!isMuted(id)}
                    onChange={() => toggleMute(id)}
                  />
                ))}
              </SettingsGroup>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
