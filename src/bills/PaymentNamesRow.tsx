export function PaymentNamesRow() {
  return null;
}
