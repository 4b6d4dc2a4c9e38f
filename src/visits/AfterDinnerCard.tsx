export function AfterDinnerCard() {
  return null;
}
