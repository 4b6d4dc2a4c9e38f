import { Card, IconCircle, ListRow, SectionHeader } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TonightLink({ title = 'On your own' }) {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="md">
        <ListRow
          title="Tonight’s three picks"
          subtitle="Just for you, no vote needed"
          leading={<IconCircle dish="sparkles" size={48} />}
          chevron
          onPress={() => navigation.navigate('Tonight')}
        />
      </Card>
    </>
  );
}
