import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../constants/inputs';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import DialogProvider from './DialogProvider';
import DoubleTapGuard from './DoubleTapGuard';

/** The share of its distance that the sheet covers in an animation's first frame, which would otherwise show no change. */
const FIRST_FRAME_PROGRESS = 0.25;

const easeOut = (time: number): number => {
  'worklet';
  return 1 - (1 - FIRST_FRAME_PROGRESS) * (1 - time) ** 3;
};

const ANIMATION = { duration: 200, easing: easeOut };

const renderBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityRole="none"
      style={styles.backdrop}
    />
  </View>
);

// The default background is announced as an adjustable control, in English.
const renderBackground = ({
  style,
}: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.background]} />
);

interface Props {
  label: string;
  /** The sheet is shorter if the screen is. */
  preferredHeight: number;
  isOpen: boolean;
  /** Called on Back, Escape, a swipe down or a tap outside. */
  onRequestClose: () => void;
  /** Called once the sheet has left the screen and another modal can be presented. */
  onClosed: () => void;
  /** A `SheetDragArea`, then the content. */
  children: ReactNode;
}

/** A bottom sheet in a modal, which handles Back and Escape and confines keyboard and screen-reader focus. */
const ModalSheet = ({
  label,
  preferredHeight,
  isOpen,
  onRequestClose,
  onClosed,
  children,
}: Props): ReactElement => {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [isModalVisible, setIsModalVisible] = useState(true);
  const snapPoints = useMemo(
    () => [preferredHeight + insets.bottom],
    [preferredHeight, insets.bottom],
  );
  const topInset = insets.top + SPACING.sm;
  // An estimate, with which the sheet starts to open before its container is measured.
  const containerLayout = useSharedValue({
    height: useSafeAreaFrame().height - topInset,
    offset: { top: topInset, bottom: 0, left: 0, right: 0 },
  });

  // iOS cannot present another modal until this one is dismissed.
  const dismissModal = useEffectEvent(() =>
    Platform.OS === 'ios' ? setIsModalVisible(false) : onClosed(),
  );

  useEffect(() => {
    if (isOpen) {
      return;
    }
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    // The sheet does not call `onClose` if it is closed before its first layout.
    // The modal outlasts the animation, so that the second tap of a double tap reaches nothing under it.
    const timer = setTimeout(dismissModal, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isModalVisible}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      {/* An edge-to-edge Android window does not resize for the keyboard. On iOS the sheet moves itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
      >
        <GestureHandlerRootView
          // Takes the initial focus. Focusing a control that is still off screen would scroll the container.
          tabIndex={-1}
          onAccessibilityEscape={onRequestClose}
          style={styles.fill}
        >
          {/* On iOS, a dialog over a modal must be presented from inside it. */}
          <DialogProvider>
            <BottomSheet
              ref={sheetRef}
              snapPoints={snapPoints}
              topInset={topInset}
              containerLayoutState={containerLayout}
              animationConfigs={ANIMATION}
              enableDynamicSizing={false}
              enableContentPanningGesture={false}
              // Room for an over-drag is padding that changes, and needs a layout, in every frame.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              enablePanDownToClose
              keyboardBlurBehavior="restore"
              android_keyboardInputMode="adjustResize"
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              handleComponent={null}
              backdropComponent={renderBackdrop}
              backgroundComponent={renderBackground}
              onClose={onRequestClose}
            >
              {children}
            </BottomSheet>
          </DialogProvider>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
};

export default ModalSheet;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: COLORS.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.well,
  },
});
