import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Covers a screen that has just replaced a button, so that a second tap on the button presses nothing. */
export function DoubleTapGuard() {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // Android drops a view that draws nothing, unless told to keep it.
  return isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
