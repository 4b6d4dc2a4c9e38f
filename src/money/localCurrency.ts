import { currencyForLocale } from '../../domain';

export const localCurrency = currencyForLocale(
  new Intl.NumberFormat().resolvedOptions().locale,
);
