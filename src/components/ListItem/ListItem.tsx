import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  /** Decorative; omitted when large text needs the room. */
  leading?: ReactNode;
  /** A badge. It moves below the texts when they need the room. */
  trailing?: ReactNode;
  /** Ends the row. The default is a chevron, if the row has `onPress` and nothing else there. */
  icon?: IconName;
  /** A control beside the row's own press area. */
  action?: ReactNode;
  /** Further content below the subtitle. */
  children?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?(): void;
}

export function ListItem({
  title,
  subtitle,
  leading,
  trailing,
  icon,
  action,
  children,
  isSelected,
  onPress,
}: ListItemProps) {
  const isNarrow = useIsNarrow();
  const endIcon =
    icon ?? (onPress && !trailing && !action && !isNarrow ? 'chevron-right' : undefined);
  const content = (
    <>
      {!isNarrow && leading}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isNarrow && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isNarrow && trailing}
      {endIcon && <Icon name={endIcon} color="textSecondary" />}
    </>
  );
  const contentStyle = [styles.content, !isNarrow && styles.flexible];
  return (
    <View style={!isNarrow && styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={() => onPress()}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? (
        <View style={isNarrow ? styles.stackedAction : styles.action}>{action}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  flexible: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  action: { paddingRight: spacing.lg },
  stackedAction: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
