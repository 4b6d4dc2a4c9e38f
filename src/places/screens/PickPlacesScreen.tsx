import { StyleSheet } from 'react-native';
import { requests, type Place } from '../../../domain';
import {
  Button,
  EmptyState,
  Header,
  Loaded,
  Row,
  Screen,
  Stack,
} from '../../components';
import { FavouritesToPick } from '../../favourites/FavouritesToPick';
import { SearchCenterButton, SearchCenterSheet } from '../../location';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { FoundPlace } from '../components/FoundPlace';
import { GoogleCredit } from '../components/GoogleCredit';
import { PickedPlaces } from '../components/PickedPlaces';
import { SearchField } from '../components/SearchField';
import { usePlacePicker } from '../usePlacePicker';

const querySchema = requests.searchPlaces.pick({ text: true });

export default function PickPlacesScreen(props: ScreenProps<'PickPlaces'>) {
  const { max } = props.route.params;
  const { where, pickedIds, found, ...picker } = usePlacePicker(props);
  const hasPicks = pickedIds.length > 0;

  const rowFor = (place: Place) => (
    <FoundPlace
      key={place.placeId}
      place={picker.withDistance(place)}
      isPicked={pickedIds.includes(place.placeId)}
      canAdd={!picker.isFull}
      onAdd={() => picker.add(place)}
      onOpen={() => picker.open(place)}
    />
  );

  return (
    <Screen
      header={
        <Header title={max === 1 ? 'Pick a place' : 'Your own places'}>
          <Stack gap="none" style={styles.search}>
            <SearchField
              label="Name of a place"
              hideLabel
              placeholder="Search by name"
              schema={querySchema}
              onSearch={picker.search}
              onClear={picker.clearSearch}
            />
            <Row justify="between">
              <SearchCenterButton where={where} />
              <GoogleCredit style={styles.credit} />
            </Row>
          </Stack>
        </Header>
      }
      footer={
        <>
          {hasPicks && (
            <PickedPlaces
              placeIds={pickedIds}
              max={max}
              onRemove={picker.remove}
            />
          )}
          <Button label="Done" onPress={props.navigation.goBack} />
        </>
      }
    >
      {found ? (
        <Loaded source={found}>
          {({ places }) =>
            places.length === 0 ? (
              <EmptyState
                dish="search"
                title="Nothing by that name"
                hint="Check the spelling, or look somewhere else."
              />
            ) : (
              places.map(rowFor)
            )
          }
        </Loaded>
      ) : (
        <FavouritesToPick
          empty={
            <EmptyState
              dish="search"
              title="Got somewhere in mind?"
              hint="Find that new place you’ve been meaning to try. Your favourites show here too."
            />
          }
        >
          {rowFor}
        </FavouritesToPick>
      )}
      <SearchCenterSheet where={where} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  credit: { flexShrink: 0 },
});
