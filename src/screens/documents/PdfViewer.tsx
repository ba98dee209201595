import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useBottomInset } from '../../hooks/useContentStyle';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

interface PdfViewerProps {
  path: string;
  /** The file's name in another app. */
  title: string;
  onError(): void;
}

export function PdfViewer({ path, title, onError }: PdfViewerProps) {
  const { t } = useTranslation();
  const { dialogs, files, PdfView } = useServices();
  const bottomInset = useBottomInset();

  function shareFile(): void {
    files
      .sharePdf(path, title)
      .catch(() => dialogs.showAlert(t('documents.shareFailed', { returnObjects: true })));
  }

  return (
    <>
      <PdfView uri={files.getUri(path)} onError={onError} />
      <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('documents.share')}
          onPress={shareFile}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
