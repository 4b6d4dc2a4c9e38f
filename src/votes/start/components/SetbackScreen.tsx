import type { ReactNode } from 'react';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  useAnnouncement,
  type ButtonProps,
  type DishName,
} from '../../../components';

type Props = {
  dish?: DishName;
  title: string;
  cause: string;
  /** The likeliest to help comes first. */
  remedies: ButtonProps[];
  onBack(): void;
  children?: ReactNode;
};

/** Why there is no ballot, and the ways forward. It takes the form's place, and so is clear of the map. */
export function SetbackScreen({
  dish,
  title,
  cause,
  remedies,
  onBack,
  children,
}: Props) {
  useAnnouncement(`${title}. ${cause}`);
  return (
    <Screen
      header={<Header title="New vote" onLeave={onBack} />}
      footer={
        <>
          {remedies.map((remedy, position) => (
            <Button
              key={remedy.label}
              variant={position === 0 ? 'primary' : 'outline'}
              {...remedy}
            />
          ))}
          <Button variant="link" label="Back to the filters" onPress={onBack} />
        </>
      }
    >
      <EmptyState dish={dish} title={title} hint={cause}>
        {children}
      </EmptyState>
    </Screen>
  );
}
