import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

export interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons that share a row, and wrap when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
