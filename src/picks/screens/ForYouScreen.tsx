export default function ForYouScreen() {
  return null;
}
