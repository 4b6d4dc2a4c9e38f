import { deburr, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { currencies, currencyOf } from '../../domain';
import {
  Button,
  Checkbox,
  EmptyState,
  Sheet,
  Stack,
  TextField,
} from '../components';
import { spacing } from '../theme';
import { localCurrency } from './localCurrency';

type Props = { value: string; onChange: (currency: string) => void };

const searchable = (text: string) =>
  deburr(text).toLowerCase().replace(/\s/g, '');

const localFirst = sortBy(currencies, [
  ({ code }) => Number(code !== localCurrency),
]);

/** The currency's code as a button that opens the list. It fits an AmountField's `trailing`. */
export function CurrencyPicker({ value, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const matches = localFirst.filter(({ code, name, symbol }) =>
    [code, name, symbol].some(text =>
      searchable(text).includes(searchable(search)),
    ),
  );
  return (
    <>
      <Button
        variant="link"
        icon="swap-horizontal"
        style={styles.button}
        label={value}
        spokenLabel={`${value}, ${currencyOf(value).name}. Change currency`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Currency"
        onClose={() => setOpen(false)}
        onHidden={() => setSearch('')}
      >
        <TextField
          label="Search currencies"
          hideLabel
          icon="search"
          placeholder="Name or code"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
        {matches.length === 0 ? (
          <EmptyState
            compact
            dish="search"
            title="No such currency here"
            hint="Try its three-letter code, like EUR."
          />
        ) : (
          <Stack role="radiogroup" aria-label="Currencies" gap="xs">
            {matches.map(({ code, name, symbol }) => (
              <Checkbox
                key={code}
                role="radio"
                label={name}
                hint={code === symbol ? code : `${code} · ${symbol}`}
                checked={code === value}
                onChange={() => {
                  onChange(code);
                  setOpen(false);
                }}
              />
            ))}
          </Stack>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
