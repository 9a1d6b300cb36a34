import { useTranslation } from 'react-i18next';

import { getErrorBody, getErrorMessage, isNetworkError, isServerError } from '@/api/errors';
import { Button } from '@/components/Shared/Button';
import { EmptyState, ErrorState } from '@/components/Shared/EmptyState';
import { Footnote } from '@/components/Shared/Footnote';
import { Skeleton, SkeletonHero, SkeletonRows } from '@/components/Shared/Skeleton';
import type { StackScreenProps } from '@/navigation/types';

import { ImportLayout } from './ImportLayout';
import { Instructions } from './Instructions';
import { ReviewStep } from './ReviewStep';
import { useSplitwiseImportController } from './useSplitwiseImportController';

export function SplitwiseImportScreen({ route }: StackScreenProps<'SplitwiseImport'>) {
  const { t } = useTranslation();
  const { file, preview, isReading, error, chooseFile, readFile } = useSplitwiseImportController();

  if (isReading) {
    return (
      <ImportLayout>
        <Skeleton>
          <SkeletonHero />
          <SkeletonRows rowCount={3} />
          <SkeletonRows rowCount={3} />
        </Skeleton>
      </ImportLayout>
    );
  }
  if (file && preview) {
    return (
      <ReviewStep
        key={file.uri}
        file={file}
        preview={preview}
        initialTripId={route.params?.tripId}
        onChooseFile={chooseFile}
      />
    );
  }
  if (file && error) {
    const canRetry = isNetworkError(error) || isServerError(error);
    return (
      <ImportLayout
        footer={
          <Button
            variant={canRetry ? 'neutral' : 'accent'}
            label={t('splitwise.chooseAnotherFile')}
            onPress={chooseFile}
          />
        }
      >
        {canRetry ? (
          <ErrorState
            error={error}
            title={t('splitwise.errors.title')}
            onRetry={() => readFile(file)}
          />
        ) : (
          <EmptyState
            illustration="unreadableBill"
            title={t('splitwise.errors.title')}
            hint={getErrorBody(error)?.fields?.file?.join(' ') ?? getErrorMessage(error)}
          >
            <Footnote icon="document-text-outline" text={file.name} />
          </EmptyState>
        )}
      </ImportLayout>
    );
  }
  return (
    <ImportLayout
      footer={
        <Button
          icon="document-text-outline"
          label={t('splitwise.chooseFile')}
          onPress={chooseFile}
        />
      }
    >
      <Instructions />
    </ImportLayout>
  );
}
