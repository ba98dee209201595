import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '../../api/trips';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListItem } from '../../components/ListItem';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../lib/formatting';
import { findItineraryDay } from '../../lib/itinerary';
import { getDayDate } from '../../lib/journal';
import { hasContent, selectJournalEntry } from '../../store/journal/selectors';
import { type Tone, tones } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { PhotoStrip } from './PhotoStrip';

const EXCERPT_LENGTH = 200;

interface JournalDayCardProps {
  trip: Trip;
  dayIndex: number;
  isToday: boolean;
  isWritable: boolean;
}

function DayNumber({ dayIndex, tone }: { dayIndex: number; tone: Tone }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.dayNumber, { backgroundColor: colors[tones[tone].background] }]}>
      <Text variant="section" color={tones[tone].foreground} maxFontSizeMultiplier={1}>
        {dayIndex}
      </Text>
    </View>
  );
}

export function JournalDayCard({ trip, dayIndex, isToday, isWritable }: JournalDayCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useNavigation();
  const day = { tripId: trip.id, dayIndex };
  const entry = useAppSelector(state => selectJournalEntry(state, day));
  const title = `${t('journal.day', { dayIndex })} · ${formatDate(getDayDate(trip, dayIndex), 'weekdayDayMonth', language)}`;
  const itineraryTitle = findItineraryDay(trip, dayIndex)?.title;
  const openEntry = () => navigation.navigate('JournalEntry', day);

  if (entry && (hasContent(entry) || entry.conflictCopies.length > 0)) {
    return (
      <Card>
        <Touchable onPress={openEntry}>
          <ListItem
            title={title}
            leading={<DayNumber dayIndex={dayIndex} tone={isToday ? 'primary' : 'tonal'} />}
            icon="chevron-right">
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {entry.text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim() ||
                t('journal.photoCount', { count: entry.photos.length })}
            </Text>
            {entry.conflictCopies.length > 0 && (
              <Text variant="label" color="warningText">
                {t('journal.conflictTitle')}
              </Text>
            )}
          </ListItem>
          {entry.photos.length > 0 && (
            <View style={styles.photos}>
              <PhotoStrip photos={entry.photos} />
            </View>
          )}
        </Touchable>
      </Card>
    );
  }
  if (isToday && isWritable) {
    return (
      <Card style={styles.today}>
        <ListItem
          title={title}
          subtitle={itineraryTitle ?? t('journal.todayPrompt')}
          leading={<DayNumber dayIndex={dayIndex} tone="primary" />}
          trailing={<Badge tone="primary" icon="pencil-outline" label={t('journal.write')} />}
          onPress={openEntry}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListItem
        title={title}
        subtitle={itineraryTitle}
        leading={<DayNumber dayIndex={dayIndex} tone="neutral" />}
        icon={isWritable ? 'plus' : 'lock-outline'}
        onPress={isWritable ? openEntry : undefined}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  today: { borderWidth: 2, borderColor: colors.primary },
  dayNumber: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  photos: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
