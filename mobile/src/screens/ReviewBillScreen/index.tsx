import { useTranslation } from 'react-i18next';

import { DuplicateBillSheet } from '@/components/Expenses/DuplicateBillSheet';
import { SplitStatus } from '@/components/Expenses/SplitEditor/SplitStatus';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { FormErrorBanner } from '@/components/Shared/Field';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Screen } from '@/components/Shared/Screen';
import { formatMoney } from '@/lib/format/money';
import { useTemporaryFiles } from '@/lib/hooks/useTemporaryFiles';
import type { StackScreenProps } from '@/navigation/types';

import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { PagesButton } from './PagesButton';
import { type ReviewSectionProps, useReviewBillController } from './useReviewBillController';

function SaveFooter({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { form, lines, totalPaise, split, isSplitByItem } = controller;
  const rejectedLine = lines.find((line) => line.errorMessage);

  return (
    <>
      <FormErrorBanner control={form.control} />
      {rejectedLine && (
        <Banner
          tone="danger"
          title={t('review.rejectedLine', { name: rejectedLine.name })}
          onPress={() => controller.openLine(rejectedLine)}
        />
      )}
      {!isSplitByItem && <SplitStatus amountPaise={totalPaise} draft={split} />}
      <Button
        label={
          totalPaise > 0 ? t('review.save', { amount: formatMoney(totalPaise) }) : t('common.save')
        }
        isDisabled={!controller.isSplitValid}
        isBusy={controller.isSaving}
        onPress={controller.submitBill}
      />
    </>
  );
}

export function ReviewBillScreen({ route }: StackScreenProps<'ReviewBill'>) {
  const { t } = useTranslation();
  const [pages] = useTemporaryFiles(route.params.pages);
  const controller = useReviewBillController(route.params);
  const editor = controller.lineSheet.value;
  const header = (
    <Header
      title={t('review.title')}
      leading={<CloseButton />}
      actions={pages.length > 0 && <PagesButton pages={pages} />}
    />
  );

  return (
    <Screen header={header} footer={<SaveFooter controller={controller} />}>
      <LineList controller={controller} />
      {editor && <LineSheet key={editor.formKey} line={editor.line} controller={controller} />}
      <DuplicateBillSheet warning={controller.duplicateWarning} />
      <DiscardSheet guard={controller.discardGuard} />
    </Screen>
  );
}
