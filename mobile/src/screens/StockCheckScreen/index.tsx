import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { CloseButton, Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen, ScrollBody } from '@/components/Shared/Screen';

import { AnswerButtons } from './AnswerButtons';
import { CheckProgress } from './CheckProgress';
import { QuestionCard } from './QuestionCard';
import { type StockCheckController, useStockCheckController } from './useStockCheckController';

interface SectionProps {
  controller: StockCheckController;
}

function NothingDue({ controller }: SectionProps) {
  const { t } = useTranslation();
  const count = controller.stalestCount;

  return (
    <EmptyState
      illustration="emptyPantry"
      title={t('stockCheck.nothingDue.title')}
      hint={t('stockCheck.nothingDue.hint')}
    >
      {count > 0 && (
        <Button
          label={t('stockCheck.nothingDue.start', { count })}
          onPress={controller.startExtraCheck}
        />
      )}
      <Button
        variant={count > 0 ? 'text' : 'accent'}
        label={t('stockCheck.backToPantry')}
        onPress={controller.closeScreen}
      />
    </EmptyState>
  );
}

function CheckResult({ controller }: SectionProps) {
  const { t } = useTranslation();
  const count = controller.finishedCount;

  return (
    <EmptyState
      illustration="household"
      title={t('stockCheck.result.title', {
        countedCount: controller.countedItemIds.length,
        itemCount: controller.items.length,
      })}
      hint={t('stockCheck.result.hint')}
    >
      {count > 0 && (
        <Button
          icon="cart-outline"
          label={t('stockCheck.result.addFinished', { count })}
          onPress={controller.addFinishedToCart}
        />
      )}
      <Button
        variant={count > 0 ? 'text' : 'accent'}
        label={t('stockCheck.backToPantry')}
        onPress={controller.closeScreen}
      />
    </EmptyState>
  );
}

function CheckContent({ controller }: SectionProps) {
  const { t } = useTranslation();
  const { items, currentItem, countedItemIds } = controller;

  if (items.length === 0) {
    return <NothingDue controller={controller} />;
  }
  if (!currentItem) {
    return <CheckResult controller={controller} />;
  }
  return (
    <>
      <CheckProgress items={items} currentItem={currentItem} countedItemIds={countedItemIds} />
      <QuestionCard key={currentItem.id} item={currentItem} />
      <AnswerButtons
        item={currentItem}
        onAnswer={(quantity) => controller.countItem(currentItem, quantity)}
      />
      <Button
        variant="text"
        label={t('stockCheck.skip')}
        onPress={() => controller.skipItem(currentItem.id)}
      />
    </>
  );
}

export function StockCheckScreen() {
  const { t } = useTranslation();
  const controller = useStockCheckController();
  // Undo is in the header, because a snackbar would cover the answer buttons.
  const undoButton = controller.canUndo && (
    <IconButton
      icon="arrow-undo-outline"
      label={t('common.undo')}
      onPress={controller.undoLastAnswer}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('stockCheck.title')} leading={<CloseButton />} actions={undoButton} />
      }
    >
      <ScrollBody>
        <CheckContent controller={controller} />
      </ScrollBody>
    </Screen>
  );
}
