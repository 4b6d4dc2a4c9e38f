import FlashMessage, { type MessageOptions } from 'react-native-flash-message';

function CustomContent({ message }: { message: MessageOptions }) {
  return message.renderCustomContent?.(message);
}

/** Where toasts appear; mount it once, after the navigator. */
export function ToastHost() {
  return <FlashMessage position="top" MessageComponent={CustomContent} />;
}
