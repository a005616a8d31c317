import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/theme/metrics';

/**
 * Covers its parent for `DOUBLE_TAP_TIMEOUT_MS` after mounting, so that the second tap of a double
 * tap does not press what the first one revealed. Render it as the last child.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  // Without `collapsable={false}`, React Native creates no native view for a layout-only one.
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
