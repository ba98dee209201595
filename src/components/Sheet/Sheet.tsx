import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfirmation } from '../../hooks/useConfirmation';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface SheetProps {
  title: string;
  /** Makes dismissing the sheet ask first. */
  hasUnsavedInput?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet for a short choice or form. It is open for as long as it is mounted. */
export function Sheet({ title, hasUnsavedInput = false, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmAction = useConfirmation();
  const dismissSheet = () =>
    hasUnsavedInput
      ? confirmAction(t('common.discardInput', { returnObjects: true }), onClose)
      : onClose();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismissSheet}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={dismissSheet}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
        />
        <View style={styles.sheet}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={maxFontScales.header}
              style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
}));
