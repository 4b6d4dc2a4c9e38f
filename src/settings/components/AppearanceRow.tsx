import { ListRow, Segmented, Stack } from '../../components';
import { appearanceChosen, useAppDispatch, useAppSelector } from '../../store';

const options = [
  { value: 'system', label: 'Auto', spokenLabel: 'Auto, to match this phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.device.appearance);
  return (
    <Stack gap="sm">
      <ListRow icon="contrast-outline" title="Appearance" />
      <Segmented
        label="Appearance"
        options={options}
        value={appearance}
        onChange={choice => dispatch(appearanceChosen(choice))}
      />
    </Stack>
  );
}
