export default function SavedScreen() {
  return null;
}
