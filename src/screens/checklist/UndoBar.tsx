import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, spacing } from '../../theme/tokens';

const VISIBLE_DURATION_MS = 12_000;

interface UndoBarProps {
  message: string;
  onUndo(): void;
  /** Must keep its identity between renders. */
  onTimeout(): void;
}

export function UndoBar({ message, onUndo, onTimeout }: UndoBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onTimeout, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onTimeout]);

  return (
    <View style={styles.bar}>
      <Text
        variant="secondary"
        color="surface"
        numberOfLines={3}
        maxFontSizeMultiplier={maxFontScales.header}
        style={styles.message}>
        {message}
      </Text>
      <Button variant="tonal" size="small" label={t('checklist.undo')} onPress={onUndo} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingElevation }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    ...floatingElevation,
  },
  message: { flex: 1 },
}));
