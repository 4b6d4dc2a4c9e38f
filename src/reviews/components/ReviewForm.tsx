import { REVIEW_LIMIT, type Verdict } from '../../../domain';
import {
  Button,
  Card,
  Dialog,
  Divider,
  FormField,
  Header,
  ProblemNotice,
  Screen,
} from '../../components';
import { GoogleCredit, PlaceRow } from '../../places';
import { useReviewForm } from '../useReviewForm';
import { StarsField } from './StarsField';

type Props = { placeId: string; earlier: Verdict | null };

export function ReviewForm({ placeId, earlier }: Props) {
  const { control, problem, leaveDialog, save } = useReviewForm(
    placeId,
    earlier,
  );
  return (
    <Screen
      header={<Header title="Your review" leave="close" />}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button
            label={earlier ? 'Save review' : 'Post review'}
            onPress={save}
          />
        </>
      }
    >
      <Card>
        <PlaceRow place={placeId} photoSize={48} subtitle={<GoogleCredit />} />
        <Divider />
        <StarsField control={control} />
      </Card>
      <FormField
        control={control}
        name="text"
        label="In your own words (optional)"
        placeholder="What should the next table order?"
        hint="Everyone on Tallyfork can read this, with your name."
        multiline
        numberOfLines={6}
        counter={REVIEW_LIMIT}
      />
      <Dialog {...leaveDialog} />
    </Screen>
  );
}
