export * from './AmountField';
export * from './CurrencyPicker';
export * from './localCurrency';
