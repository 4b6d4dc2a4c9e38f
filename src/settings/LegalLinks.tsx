import { legalPages } from '../../domain';
import { Row, Text, Touchable } from '../components';
import { useServices } from '../context/ServicesContext';
import { useOpenLink } from '../sharing/useOpenLink';

/** Both app stores ask for these wherever someone signs up or subscribes. */
export function LegalLinks() {
  const { origin } = useServices().links;
  const open = useOpenLink();
  return (
    <Row gap="xl" justify="center">
      {[legalPages.terms, legalPages.privacy].map(({ title, path }) => (
        <Touchable
          key={path}
          role="link"
          label={title}
          onPress={() => open(origin + path)}
        >
          <Text variant="tag" tone="action" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
