import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../constants/inputs';

/** Covers its parent briefly after mounting, so that the second tap of a double tap reaches nothing that the first one opened. */
const DoubleTapGuard = (): ReactElement | null => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // An empty view that is collapsable has no native view, and receives no touches.
  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
};

export default DoubleTapGuard;
