import type { FactList, FactSubject } from '../../../domain';
import { IconCircle, Row, Stack, Text, type IconName } from '../../components';
import { SettingsGroup } from './SettingsGroup';

const icons: Record<FactSubject, IconName> = {
  account: 'person-outline',
  answers: 'stats-chart-outline',
  bills: 'receipt-outline',
  favourites: 'heart-outline',
  groups: 'people-outline',
  location: 'location-outline',
  maps: 'map-outline',
  messages: 'chatbubbles-outline',
  reviews: 'star-outline',
  tastes: 'restaurant-outline',
};

export function Facts({ lists }: { lists: FactList[] }) {
  return lists.map(({ title, facts }) => (
    <SettingsGroup key={title} title={title}>
      {facts.map(([subject, name, detail]) => (
        <Row key={name} gap="md" align="start">
          <IconCircle icon={icons[subject]} />
          <Stack grow gap="xxs">
            <Text variant="title">{name}</Text>
            <Text tone="muted">{detail}</Text>
          </Stack>
        </Row>
      ))}
    </SettingsGroup>
  ));
}
