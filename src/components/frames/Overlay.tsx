import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, makeStyles, spacing } from '../../theme';
import { InnerOverlays, useOverlayTurn } from './overlayTurns';

type Props = {
  visible: boolean;
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
};

/** What sheets and dialogs share: the backdrop, the keyboard, and every way of backing out. */
export function Overlay({
  visible,
  label,
  placement,
  onClose,
  onHidden,
  children,
}: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const slides = !useReducedMotion() && placement === 'bottom';
  const close = () => onClose();
  const turn = useOverlayTurn({ visible, onClose, onHidden });
  // Its subject is often cleared as it closes, so it leaves showing what it last showed.
  const [shown, setShown] = useState(children);
  if (visible && shown !== children) {
    setShown(children);
  }

  return (
    <Modal
      isVisible={visible && turn.hasCome}
      role="group"
      aria-label={label}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durations.change}
      animationOutTiming={durations.change}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.5}
      customBackdrop={
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      }
      onBackButtonPress={close}
      onModalHide={turn.end}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={close}
        style={[
          styles.stage,
          styles[placement],
          !visible && styles.leaving,
          { paddingTop: top + spacing.lg },
        ]}
      >
        <InnerOverlays>{shown}</InnerOverlays>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { backgroundColor: colors.black },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  leaving: { pointerEvents: 'none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
}));
