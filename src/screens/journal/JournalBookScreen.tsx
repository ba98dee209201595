import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { bookClosed, bookProgressed, bookRequested } from '../../store/book/slice';
import { selectTrip } from '../../store/trips/selectors';
import { PdfViewer } from '../documents/PdfViewer';

export function JournalBookScreen({ route }: ScreenProps<'JournalBook'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const book = useAppSelector(state => state.book);
  const tripTitle = useAppSelector(state => selectTrip(state, tripId)?.title) ?? '';

  useEffect(() => {
    dispatch(bookRequested({ tripId }));
    return () => {
      dispatch(bookClosed());
    };
  }, [dispatch, tripId]);

  return (
    <Screen title={t('book.title')} subtitle={tripTitle} exit="close" tripId={tripId}>
      {book.status === 'ready' ? (
        <PdfViewer
          path={book.path}
          title={tripTitle}
          onError={() => dispatch(bookProgressed({ status: 'failed' }))}
        />
      ) : (
        <ScrollContent>
          {book.status === 'failed' ? (
            <ErrorState
              title={t('book.failed')}
              onRetry={() => dispatch(bookRequested({ tripId }))}
            />
          ) : (
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t(`book.steps.${book.status}`)}
              message={t('book.keepOpen')}>
              <ProgressBar label={t('book.title')} progress={book.progress} />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
