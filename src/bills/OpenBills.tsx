export function OpenBills() {
  return null;
}
