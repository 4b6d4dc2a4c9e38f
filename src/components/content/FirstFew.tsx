import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';

type Props<Item> = {
  items: Item[];
  count: number;
  children(shown: Item[]): ReactNode;
};

/** The start of a long list, and a link to the rest. A lone last item takes no more room than that link. */
export function FirstFew<Item>({ items, count, children }: Props<Item>) {
  const [isUnfolded, setUnfolded] = useState(false);
  const isFolded = !isUnfolded && items.length > count + 1;
  return (
    <>
      {children(isFolded ? items.slice(0, count) : items)}
      {isFolded && (
        <Button
          variant="link"
          label={`Show all ${items.length}`}
          onPress={() => setUnfolded(true)}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.sm } });
