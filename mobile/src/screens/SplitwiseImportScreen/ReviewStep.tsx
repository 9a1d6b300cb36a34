import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportPreview } from '@/api/generated';
import { ErrorBanner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { FieldError } from '@/components/Shared/Field';
import { Footnote } from '@/components/Shared/Footnote';
import { Figure, Hero } from '@/components/Shared/Hero';
import { Stack } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { formatDateRange } from '@/lib/format/date';
import { groupDigits } from '@/lib/format/decimal';
import { SPACING } from '@/lib/theme';
import type { LocalFile } from '@/services/types';

import { DestinationField } from './DestinationField';
import { ImportLayout } from './ImportLayout';
import { MappingSection } from './MappingSection';
import { OpeningBalances } from './OpeningBalances';
import { ResultStep } from './ResultStep';
import { useImportReview } from './useImportReview';

interface ReviewStepProps {
  file: LocalFile;
  preview: ImportPreview;
  initialTripId: string | undefined;
  onChooseFile: () => void;
}

export function ReviewStep({ file, preview, initialTripId, onChooseFile }: ReviewStepProps) {
  const { t } = useTranslation();
  const review = useImportReview(file, preview, initialTripId);
  const { expenseCount, settlementCount, skippedRowCount } = preview;

  if (review.outcome) {
    return <ResultStep {...review.outcome} />;
  }

  const countText = groupDigits(String(expenseCount));
  const noun = t('splitwise.expenseNoun', { count: expenseCount });
  const dateRange = formatDateRange(preview.firstDate, preview.lastDate);
  const payments = t('splitwise.andPayments', { count: settlementCount });
  const footer = (
    <>
      <ErrorBanner error={review.error} />
      <FieldError message={review.problem} />
      <Button
        label={t('splitwise.import', { expenses: `${countText} ${noun}` })}
        isDisabled={review.problem !== undefined}
        isBusy={review.isImporting}
        onPress={review.importFile}
      />
    </>
  );

  return (
    <ImportLayout footer={footer}>
      <Hero
        label={file.name}
        caption={settlementCount > 0 ? `${payments} · ${dateRange}` : dateRange}
      >
        <Figure value={countText} suffix={` ${noun}`} />
      </Hero>
      <DestinationField tripId={review.tripId} onChange={review.selectTripId} />
      <MappingSection
        mappings={review.mappings}
        candidates={review.candidates}

        onSelect={review.selectChoice}
      />
      <OpeningBalances mappings={review.mappings} candidates={review.candidates} />
      <Stack gap="xs" style={styles.notes}>
        {skippedRowCount > 0 && (
          <Footnote text={t('splitwise.skippedRows', { count: skippedRowCount })} />
        )}
        <TextLink label={t('splitwise.chooseAnotherFile')} onPress={onChooseFile} />
      </Stack>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: SPACING.md } });
