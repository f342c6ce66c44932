import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval of a double tap. */
const SHIELD_DURATION_MS = 350;

/**
 * Covers its siblings briefly after it mounts, so that the second tap of a double tap cannot press
 * whatever the first one moved under the finger.
 */
export function TapShield(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), SHIELD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive ? <View collapsable={false} style={styles.shield} /> : null;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1 },
});
