import type { ReactNode } from 'react';
import { Image, type ImageRequireSource, StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  image?: ImageRequireSource;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone, image, children }: EmptyStateProps) {
  return (
    <Card>
      {image ? <Image source={image} style={styles.image} /> : null}
      <View style={styles.body}>
        {icon && <IconTile icon={icon} tone={tone} size="large" />}
        <View style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: 200 },
  body: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
