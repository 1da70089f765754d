import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent just after mounting, so that the second tap of a double tap presses nothing. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive && <View collapsable={false} className="absolute inset-0" />;
}
