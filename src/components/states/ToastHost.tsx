import FlashMessage, { type MessageOptions } from 'react-native-flash-message';

function CustomContent({ message }: { message: MessageOptions }) {
  return message.renderCustomContent?.(message);
}

/** Where toasts appear; mount it once, after the navigator. */
export function ToastHost() {
  // The library's own slide would take away a toast raised while the last one is leaving.
  return (
    <FlashMessage
      position="top"
      animated={false}
      MessageComponent={CustomContent}
    />
  );
}
