import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripDocument } from '../../api/trips';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import {
  getFileName,
  selectDocument,
  selectDocumentsDirectory,
  selectDownload,
  selectReadableFileName,
} from '../../store/documents/selectors';
import { documentRequested, renderingFailed } from '../../store/documents/slice';
import { spacing } from '../../theme/tokens';
import { PdfViewer } from './PdfViewer';

function DocumentContent({ document }: { document: TripDocument }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const directory = useAppSelector(selectDocumentsDirectory);
  const fileName = useAppSelector(state => selectReadableFileName(state, document));
  const download = useAppSelector(state => selectDownload(state, document.id));

  useEffect(() => {
    dispatch(documentRequested(document.id));
  }, [dispatch, document.id, document.version]);

  if (fileName) {
    return (
      <>
        {fileName !== getFileName(document) && (
          <View style={styles.banner}>
            <Banner tone="warning" icon="file-clock-outline" title={t('documents.outdated')} />
          </View>
        )}
        <PdfViewer
          path={`${directory}/${fileName}`}
          title={document.title}
          onError={() => dispatch(renderingFailed(document.id))}
        />
      </>
    );
  }
  return (
    <ScrollContent>
      {download?.status === 'failed' ? (
        <ErrorState
          title={t('documents.loadFailed')}
          onRetry={() => dispatch(documentRequested(document.id))}
        />
      ) : (
        <EmptyState
          icon="download-outline"
          title={t('documents.downloading')}
          message={t('documents.downloadingMessage')}>
          <ProgressBar label={t('documents.downloading')} progress={download?.progress ?? 0} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const document = useAppSelector(state => selectDocument(state, route.params.documentId));
  if (!document) {
    return <MissingContentScreen />;
  }
  return (
    <Screen title={document.title} exit="back" tripId={document.tripId}>
      <DocumentContent document={document} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
