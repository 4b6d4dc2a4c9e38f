import { statePart } from '../store/statePart';
import { unsentAnswersSlice } from './question/unsentAnswers';

export const visitState = { unsentAnswers: statePart(unsentAnswersSlice) };
