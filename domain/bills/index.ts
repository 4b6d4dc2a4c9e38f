export * from './currencies';
export * from './formatAmount';
export { MoneyError } from './MoneyError';
export * from './parseAmount';
export * from './paymentLinks';
export * from './paymentNames';
export * from './records';
export * from './requests';
export * from './shares';
