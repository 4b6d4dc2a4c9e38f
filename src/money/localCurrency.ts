import { currencyForLocale } from '../../domain';
import { phoneLocale } from '../location/phoneLocale';

export const localCurrency = currencyForLocale(phoneLocale);
