import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

export function GestureRoot({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.root}>{children}</View>;
}

const styles = StyleSheet.create({root: {flex: 1}});
