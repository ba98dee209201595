import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { Divider } from '../Divider';

export interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualised list without gaps. */
export function CardRow({ index, rowCount, children }: CardRowProps) {
  return (
    <Card style={[index > 0 && styles.openTop, index < rowCount - 1 && styles.openBottom]}>
      {index > 0 && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
});
