import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { useSession } from '@/context/SessionContext';
import { clearHouseholdCaches } from '@/lib/storage';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const session = useSession();

  // A cached row that fails to render would fail again after every restart.
  async function restartWithoutCaches(): Promise<void> {
    if (session?.householdId) {
      await clearHouseholdCaches(session.userId, session.householdId).catch(noop);
    }
    onRestart();
  }

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration="serverError"
          title={t('common.crash.title')}
          hint={t('common.crash.hint')}
        >
          <Button icon="refresh" label={t('common.crash.restart')} onPress={onRestart} />
          <Button
            variant="neutral"
            label={t('common.crash.reload')}
            onPress={restartWithoutCaches}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
