import { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Drags the sheet. Unlike a `handleComponent`, it is not measured before the sheet starts to open. */
const SheetDragArea = ({ children }: PropsWithChildren): ReactElement => {
  const { handlePanGestureHandler: handlers } = useBottomSheetGestureHandlers();
  const drag = Gesture.Pan()
    .onStart(handlers.handleOnStart)
    .onChange(handlers.handleOnChange)
    .onEnd(handlers.handleOnEnd)
    .onFinalize(handlers.handleOnFinalize);

  return (
    <GestureDetector gesture={drag}>
      <View>{children}</View>
    </GestureDetector>
  );
};

export default SheetDragArea;
