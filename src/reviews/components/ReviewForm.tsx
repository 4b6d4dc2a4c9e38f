import { REVIEW_LIMIT } from '../../../domain';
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
import { useReviewForm, type ReviewStart } from '../useReviewForm';
import { StarsField } from './StarsField';

export function ReviewForm(start: ReviewStart) {
  const { placeId, earlier } = start;
  const { control, problem, leaveDialog, save } = useReviewForm(start);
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
