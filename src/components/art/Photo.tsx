import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = {
  uri?: string | null;
  fallback?: ReactNode;
  /** Without one the photo is decoration, and silent. */
  label?: string;
  onError?: () => void;
  onLoad?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Fills its parent with a photo, over a fallback that shows while it loads or if it fails. */
export function Photo({ uri, fallback, label, onError, onLoad, style }: Props) {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, style]}>
      {fallback}
      {uri && uri !== failedUri ? (
        <Image
          key={uri}
          source={{ uri }}
          accessible={Boolean(label)}
          aria-label={label}
          aria-hidden={!label}
          resizeMode="cover"
          onLoad={onLoad}
          onError={() => {
            setFailedUri(uri);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
