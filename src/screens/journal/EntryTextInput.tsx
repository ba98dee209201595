import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { formatNumber } from '../../lib/formatting';
import { MAX_TEXT_LENGTH } from '../../lib/journal';
import { countCharacters } from '../../lib/text';
import type { JournalDay } from '../../store/journal/selectors';
import { writeEntryText } from '../../store/journal/thunks';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { spacing, typography } from '../../theme/tokens';

interface EntryTextInputProps {
  day: JournalDay;
  text: string;
  isEditable: boolean;
}

/** Has no text of its own: each keystroke goes to the store, and from there to the disk. */
export function EntryTextInput({ day, text, isEditable }: EntryTextInputProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isRefused, setIsRefused] = useState(false);
  const limit = formatNumber(MAX_TEXT_LENGTH, language);
  return (
    <Card style={styles.card}>
      <TextInput
        aria-label={t('journal.textLabel')}
        multiline
        readOnly={!isEditable}
        value={text}
        onChangeText={newText => setIsRefused(!dispatch(writeEntryText(day, newText)))}
        placeholder={t('journal.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={typography.body.maxScale}
        style={styles.input}
      />
      <FieldError message={isRefused ? t('journal.textLimitReached', { limit }) : undefined} />
      <Text
        variant="metadata"
        color="textSecondary"
        align="right">{`${formatNumber(countCharacters(text), language)}/${limit}`}</Text>
    </Card>
  );
}

const { fontFamily, fontSize, lineHeight } = typography.body;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  // The input takes the free height and scrolls by itself, which keeps the caret above the keyboard.
  input: {
    flexGrow: 1,
    height: 200,
    padding: 0,
    color: colors.text,
    fontFamily,
    fontSize,
    lineHeight,
    textAlignVertical: 'top',
  },
}));
