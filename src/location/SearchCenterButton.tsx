import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../components';
import type { SearchCenter } from './useSearchCenter';

/** "Near me · Change" */
export function SearchCenterButton({ where }: { where: SearchCenter }) {
  const isMissing = !where.center && where.obstacle !== undefined;
  const name = `Near ${where.addressLabel ?? 'me'}`;
  return (
    <Touchable
      label={isMissing ? 'Type an address' : `${name}. Change`}
      onPress={where.startChoosing}
      style={styles.shrinks}
    >
      <Row gap="xs">
        <Icon
          name={where.addressLabel || isMissing ? 'location' : 'navigate'}
          size={16}
          tone="brand"
        />
        {isMissing ? (
          <Text variant="label" tone="action">
            Type an address
          </Text>
        ) : (
          <>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text tone="muted" style={styles.whole}>
              · Change
            </Text>
          </>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
