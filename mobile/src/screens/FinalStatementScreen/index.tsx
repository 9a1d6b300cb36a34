import { useTranslation } from 'react-i18next';

import { DepartureSheet } from '@/components/Household/DepartureSheet';
import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { Header } from '@/components/Shared/Header';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import type { StackScreenProps } from '@/navigation/types';

import { RecurringSection } from './RecurringSection';
import { StatementSections } from './StatementSections';
import { useFinalStatementController } from './useFinalStatementController';

/** What someone who moves out owes and is owed. Leaving and removing a member start here. */
export function FinalStatementScreen({ route }: StackScreenProps<'FinalStatement'>) {
  const { t } = useTranslation();
  const controller = useFinalStatementController(route.params.participantId);
  const { person, householdName, statement, removal, leaveSheet } = controller;
  const { shortName: name, userId } = person;

  const footer = (
    <>
      <Button
        icon="share-social-outline"
        label={t('settle.shareStatement')}
        isDisabled={!statement}
        onPress={controller.shareStatement}
      />
      {person.isCurrentUser && (
        <Button variant="destructive" label={t('household.leave.row')} onPress={leaveSheet.open} />
      )}
      {controller.canRemove && userId !== null && (
        <Button
          variant="destructive"
          label={t('household.remove.button')}
          onPress={() => removal.open(userId)}
        />
      )}
    </>
  );

  return (
    <Screen header={<Header title={t('household.statement.title')} />} footer={footer}>
      <ScrollBody onRefresh={controller.refreshHousehold}>
        <QueryBoundary
          query={{ ...controller.query, data: statement }}
          errorTitle={t('expenses.balances.loadFailed')}
        >
          {(loadedStatement) => (
            <>
              <SyncBanner />
              <StatementSections statement={loadedStatement} person={person} />
              <RecurringSection participantId={person.id} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
      <ConfirmSheet
        {...removal.sheetProps}
        icon="person-remove-outline"
        title={t('household.remove.title', { name })}
        message={t('household.remove.message')}
        confirmLabel={t('household.remove.link')}
      />
      <DepartureSheet
        sheet={leaveSheet}
        icon="log-out-outline"
        title={t('household.leave.title', { householdName })}
        message={t('household.leave.message')}
        confirmLabel={t('household.leave.confirm')}
        cancelLabel={t('household.leave.cancel')}
        onDepart={controller.leaveCurrentHousehold}
      />
    </Screen>
  );
}
