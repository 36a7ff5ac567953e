import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/** Absorbs touches just after it mounts, so that a double press cannot hit a button that is new. */
export function DoublePressGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}
