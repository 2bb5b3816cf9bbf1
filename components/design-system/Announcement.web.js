import { StyleSheet, Text } from 'react-native';

/** Browsers have no announce call, but they read an alert when it appears or changes. */
export const Announcement = ({ message }) => (
  <Text role="alert" style={styles.unseen}>
    {message}
  </Text>
);

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
