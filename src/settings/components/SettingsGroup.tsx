import { Children, type PropsWithChildren } from 'react';
import { Card, Divider, SectionHeader } from '../../components';

/** A titled card of rows, with a hairline between each and the next. */
export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && row && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
