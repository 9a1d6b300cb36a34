import { QueryClientProvider } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { subscribeToApiErrors } from '@/api/http';
import { createQueryClient, subscribeToDeviceState } from '@/api/queryClient';
import { HouseholdProvider } from '@/context/HouseholdProvider';
import { useServices } from '@/context/ServicesContext';
import { useSession, useSessionStore } from '@/context/SessionContext';
import { SnackbarProvider, useShowSnackbar } from '@/context/SnackbarContext';
import { FirstSyncScreen } from '@/screens/FirstSyncScreen';
import { HouseholdSetupScreen } from '@/screens/HouseholdSetupScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import type { Session } from '@/session/SessionStore';

import { HouseholdNavigator } from './HouseholdNavigator';
import { useHasLeftHousehold } from './useHasLeftHousehold';
import { useLinkedInviteCode } from './useLinkedInviteCode';

interface SessionScreensProps {
  session: Session | null;
  hasLeftHousehold: boolean;
  linkedInviteCode: string | null;
}

function SessionScreens({ session, hasLeftHousehold, linkedInviteCode }: SessionScreensProps) {
  const showSnackbar = useShowSnackbar();

  useEffect(() => {
    if (hasLeftHousehold) {
      showSnackbar({ message: t('sync.leftHousehold') });
    }
  }, [hasLeftHousehold, showSnackbar]);

  if (!session) {
    return <SignInScreen />;
  }
  if (!session.householdId) {
    return (
      <HouseholdSetupScreen
        key={linkedInviteCode}
        userName={session.userName}
        linkedInviteCode={linkedInviteCode}
      />
    );
  }
  return (
    <HouseholdProvider
      token={session.token}
      userId={session.userId}
      householdId={session.householdId}
      fallback={<FirstSyncScreen />}
    >
      <HouseholdNavigator />
    </HouseholdProvider>
  );
}

function SessionScope(props: SessionScreensProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <SnackbarProvider>
        <SessionScreens {...props} />
      </SnackbarProvider>
    </QueryClientProvider>
  );
}

/** Shows Sign-in, Household Setup or the household, according to the session. */
export function RootNavigator() {
  const { handleApiError } = useSessionStore();
  const session = useSession();
  const hasLeftHousehold = useHasLeftHousehold(session);
  const linkedInviteCode = useLinkedInviteCode();
  const { reminders } = useServices();
  const token = session?.token;
  const hasHousehold = Boolean(session?.householdId);

  useEffect(() => subscribeToDeviceState(), []);
  useEffect(() => {
    if (!hasHousehold) {
      void reminders.cancelWeeklyReminder();
    }
  }, [hasHousehold, reminders]);
  useEffect(
    () => (token ? subscribeToApiErrors(token, handleApiError) : undefined),
    [token, handleApiError],
  );

  return (
    <SessionScope
      // The key discards all in-memory data when the user or the household changes.
      key={`${session?.userId}/${session?.householdId}`}
      session={session}
      hasLeftHousehold={hasLeftHousehold}
      linkedInviteCode={linkedInviteCode}
    />
  );
}
