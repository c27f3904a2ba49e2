import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../constants/theme';
import Header, { type HeaderProps } from './Header';
import StatusBanner from './StatusBanner';

interface Props extends HeaderProps {
  hasHeader?: boolean;
  children: ReactNode;
}

/** The frame of every screen. Content applies `useBottomInset` itself, so that it scrolls to the edge. */
const Screen = ({
  hasHeader = true,
  children,
  ...headerProps
}: Props): ReactElement => {
  // The native SafeAreaView applies its padding a frame late, so a new screen would jump.
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID="screen"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {hasHeader && <Header {...headerProps} />}
      <StatusBanner />
      {children}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
});
