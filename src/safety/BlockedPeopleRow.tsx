export function BlockedPeopleRow() {
  return null;
}
