import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { spacing } from '../../theme/tokens';
import type { PdfViewProps } from '../pdfView';

const MAX_ZOOM = 5;
const FIT_WIDTH = 0;

export function NativePdfView({ uri, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      spacing={spacing.md}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, width: '100%', backgroundColor: 'transparent' },
});
