import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SectionTileProps {
  icon: IconName;
  title: string;
  summary: string;
  onPress(): void;
}

/** Opens a section of a trip. Two tiles share a row of a wrapping container. */
export function SectionTile({ icon, title, summary, onPress }: SectionTileProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card style={isNarrow ? styles.fullWidth : styles.halfWidth}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <IconTile icon={icon} />
        <View>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
