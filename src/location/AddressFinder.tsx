import { useState } from 'react';
import { HOUR, requests, type AddressMatch } from '../../domain';
import {
  ListRow,
  Loaded,
  Notice,
  Pill,
  SectionHeader,
  SkeletonRows,
} from '../components';
import { GoogleCredit } from '../places/components/GoogleCredit';
import { SearchField } from '../places/components/SearchField';
import { useAnswer } from '../store';

type Props = { autoFocus: boolean; onChoose(address: AddressMatch): void };

/** Finds a typed address and shows it back to be confirmed. */
export function AddressFinder({ autoFocus, onChoose }: Props) {
  const [text, setText] = useState('');
  const found = useAnswer('findAddress', text ? { text } : undefined, {
    freshFor: HOUR,
  });
  const notFound =
    found.problem?.reason === 'addressNotFound' ? found.problem : undefined;

  return (
    <>
      <SearchField
        label="Address or neighbourhood"
        placeholder="218 Market Street"
        autoComplete="street-address"
        autoFocus={autoFocus}
        schema={requests.findAddress}
        onSearch={setText}
      />
      {notFound && <Notice tone="error" message={notFound.message} />}
      {text !== '' && !notFound && (
        <Loaded source={found} compact skeleton={<SkeletonRows count={1} />}>
          {({ matches }) => (
            <>
              <SectionHeader
                small
                title={matches.length === 1 ? 'Is this it?' : 'Which one?'}
              />
              {matches.map(({ label, center }) => (
                <ListRow
                  key={label}
                  icon="location"
                  title={label}
                  label={`Use ${label}`}
                  trailing={<Pill label="Use" />}
                  // The label is what the person typed, since Google's may not be kept, or shown beside the map.
                  onPress={() => onChoose({ label: text, center })}
                />
              ))}
              <GoogleCredit />
            </>
          )}
        </Loaded>
      )}
    </>
  );
}
