import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Header, Screen, Segmented } from '../../components';
import { spacing } from '../../theme';
import { HistoryList } from '../../visits/HistoryList';
import { FavouriteList } from '../components/FavouriteList';

const lists = [
  { value: 'favourites', label: 'Favourites' },
  { value: 'history', label: 'History' },
] as const;

type List = (typeof lists)[number]['value'];

export default function SavedScreen() {
  const [shown, setShown] = useState<List>('favourites');
  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <Header title="Saved" leave="none">
          <Segmented
            label="Show"
            options={lists}
            value={shown}
            onChange={(list: List) => setShown(list)}
            style={styles.lists}
          />
        </Header>
      }
    >
      {shown === 'favourites' ? <FavouriteList /> : <HistoryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
