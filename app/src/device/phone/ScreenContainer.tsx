import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ScreenContainer({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
