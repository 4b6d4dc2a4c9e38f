/** By the phone's own hour. Once lunch is over, the next meal is tonight's. */
export function greetingAt(time: number) {
  const hour = new Date(time).getHours();
  const question =
    hour >= 4 && hour < 15 ? 'Where to today?' : 'Where to tonight?';
  if (hour < 4 || hour >= 17) {
    return { hello: 'Good evening', question };
  }
  return { hello: hour < 12 ? 'Good morning' : 'Good afternoon', question };
}
