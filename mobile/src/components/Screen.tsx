import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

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
  const isFocused = useIsFocused();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {hasHeader && <Header {...headerProps} />}
      {isFocused && <StatusBanner />}
      {children}
    </SafeAreaView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
});
