import { paymentNamesFeed } from '../../api/bills';
import { useFeed, useUserId } from '../../store';

/** Null until this person has been asked for them. */
export const usePaymentNames = () => useFeed(paymentNamesFeed(useUserId()));
