import { useContext } from 'react';
import { hasGroupPremium, type Group } from '../../domain';
import { Card, Icon, Pill, Row, Stack, Text } from '../components';
import { useNow, useUserId } from '../store';
import { PaywallContext } from './PaywallContext';
import { groupCoverWords, tierNames } from './premiumWords';

const PITCH = 'Polls and bill splits for everyone here';

/** Who pays for the group's Premium and until when, or the way to get it. */
export function GroupPremiumCard({ group }: { group: Group }) {
  const openPaywall = useContext(PaywallContext);
  const userId = useUserId();
  const isCovered = hasGroupPremium(group, useNow());

  const content = (
    <Row gap="md">
      <Icon name="sparkles" size={24} tone="white" />
      <Stack gap="none" grow>
        <Text variant="title" tone="white">
          {tierNames.group}
        </Text>
        <Text tone="white">
          {isCovered ? groupCoverWords(group, userId) : PITCH}
        </Text>
      </Stack>
      {isCovered ? (
        <Pill tone="overGradient" icon="checkmark" label="On" />
      ) : (
        <Icon name="chevron-forward" tone="white" />
      )}
    </Row>
  );

  return isCovered ? (
    <Card tone="gradient">{content}</Card>
  ) : (
    <Card
      tone="gradient"
      label={`${tierNames.group}. ${PITCH}`}
      onPress={() => openPaywall({ tier: 'group', groupId: group.id })}
    >
      {content}
    </Card>
  );
}
