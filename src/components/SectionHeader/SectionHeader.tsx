import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';

export interface SectionHeaderProps {
  title: string;
  /** A short count, such as "2/3". */
  detail?: string;
  isFirst?: boolean;
}

/** Has its own spacing, so its container needs no gap. */
export function SectionHeader({ title, detail, isFirst = false }: SectionHeaderProps) {
  return (
    <View style={[styles.header, isFirst && styles.first]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="metadata" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
  first: { paddingTop: 0 },
  title: { flex: 1 },
});
