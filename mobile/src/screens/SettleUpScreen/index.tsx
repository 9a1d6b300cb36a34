import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { PagedList } from '@/components/Shared/PagedList';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Skeleton, SkeletonBlock, SkeletonHero } from '@/components/Shared/Skeleton';
import { RADIUS } from '@/lib/theme';
import type { StackScreenProps } from '@/navigation/types';

import { PlanSection } from './PlanSection';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { SettlementRow } from './SettlementRow';
import { UndoSheet } from './UndoSheet';
import { UpiSheet } from './UpiSheet';
import { useSettlementUndo } from './useSettlementUndo';
import { useSettleUpController } from './useSettleUpController';

const SKELETON = (
  <Skeleton>
    <SkeletonHero />
    <SkeletonBlock height={140} borderRadius={RADIUS.card} />
    <SkeletonBlock height={140} borderRadius={RADIUS.card} />
  </Skeleton>
);

export function SettleUpScreen({ route }: StackScreenProps<'SettleUp'>) {
  const { t } = useTranslation();
  const tripId = route.params?.tripId;
  const controller = useSettleUpController(tripId);
  const undo = useSettlementUndo();
  const { balancesQuery, settlementsQuery, settlements, recordSheet, upiSheet } = controller;

  const title = t('expenses.balances.settleUp');
  const shareAction = {
    icon: 'share-social-outline',
    label: t('settle.shareStatement'),
    onPress: controller.shareStatement,
  } as const;
  // Guests see their payments only in the statement, which makes it the main action.
  const hasGuests = controller.guests.length > 0;
  const isHistoryEmpty = settlementsQuery.data !== undefined && settlements.length === 0;

  return (
    <Screen
      header={
        <Header
          title={tripId ? `${title} · ${controller.ledgerName}` : title}
          actions={controller.plan.length > 0 && !hasGuests && <IconButton {...shareAction} />}
        />
      }
      footer={hasGuests && <Button {...shareAction} />}
    >
      {balancesQuery.data ? (
        <PagedList
          query={settlementsQuery}
          rows={settlements}
          renderRow={(settlement) => <SettlementRow settlement={settlement} onUndo={undo.open} />}
          header={
            <>
              <PlanSection controller={controller} isTrip={tripId !== undefined} />
              {!isHistoryEmpty && <SectionHeader title={t('settle.history.title')} />}
            </>
          }
          emptyState={null}
          errorTitle={t('settle.history.loadFailed')}
        />
      ) : (
        <ScrollBody>
          <QueryBoundary
            query={balancesQuery}
            skeleton={SKELETON}
            errorTitle={t('expenses.balances.loadFailed')}
          >
            {() => null}
          </QueryBoundary>
        </ScrollBody>
      )}
      {upiSheet.value && <UpiSheet payment={upiSheet.value} controller={controller} />}
      {recordSheet.value && (
        <RecordPaymentSheet
          key={recordSheet.value.id}
          draft={recordSheet.value}
          people={controller.people}
          isOpen={recordSheet.isOpen}
          onClose={recordSheet.close}
          onNotPaid={controller.returnToUpiSheet}
          onRecorded={undo.showUndoSnackbar}
        />
      )}
      <UndoSheet undo={undo} />
    </Screen>
  );
}
