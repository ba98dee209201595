import { StyleSheet, View } from 'react-native';

import type { JournalPhoto } from '../../api/journal';
import { Badge } from '../../components/Badge';
import { spacing } from '../../theme/tokens';
import { Photo } from './Photo';

const COLUMN_COUNT = 3;

/** The first photos in one row, with the number of further ones. */
export function PhotoStrip({ photos }: { photos: JournalPhoto[] }) {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {photos[index] && <Photo photoKey={photos[index].key} size="thumbnail" />}
        </View>
      ))}
      {photos.length > COLUMN_COUNT && (
        <View style={styles.remainder}>
          <Badge tone="surface" label={`+${photos.length - COLUMN_COUNT}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, aspectRatio: 1 },
  remainder: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
