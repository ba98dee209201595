import { useRef } from 'react';
import { ScrollView } from 'react-native';

import type { Trip } from '../../api/trips';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../lib/formatting';
import { getDayDate, listDayIndexes } from '../../lib/journal';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, spacing } from '../../theme/tokens';

const MIN_DAY_WIDTH = 58;

interface DayStripProps {
  trip: Trip;
  selectedDayIndex: number;
  onSelect(dayIndex: number): void;
}

export function DayStrip({ trip, selectedDayIndex, onSelect }: DayStripProps) {
  const language = useLanguage();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function revealSelectedDay(): void {
    const hiddenDayCount = Math.max(0, selectedDayIndex - 2);
    scrollRef.current?.scrollTo({
      x: hiddenDayCount * (MIN_DAY_WIDTH + spacing.sm),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
      style={styles.strip}
      contentContainerStyle={styles.days}>
      {listDayIndexes(trip).map(dayIndex => {
        const date = getDayDate(trip, dayIndex);
        const isSelected = dayIndex === selectedDayIndex;
        const textProps = {
          color: isSelected ? 'onPrimary' : 'text',
          maxFontSizeMultiplier: maxFontScales.header,
        } as const;
        return (
          <Touchable
            key={dayIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'weekdayDayMonth', language)}
            onPress={() => onSelect(dayIndex)}
            style={[styles.day, isSelected && styles.selected]}>
            <Text variant="badge" {...textProps}>
              {formatDate(date, 'weekday', language)}
            </Text>
            <Text variant="heading" {...textProps}>
              {Number(date.slice(8))}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, cardElevation }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    width: MIN_DAY_WIDTH,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    ...cardElevation,
  },
  selected: { backgroundColor: colors.primary },
}));
