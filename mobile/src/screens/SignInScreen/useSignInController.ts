import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/SessionContext';
import { playHaptic } from '@/lib/haptics';

export function useSignInController() {
  const { requestGoogleIdToken } = useServices();
  const sessionStore = useSessionStore();

  const signInMutation = useMutation({
    async mutationFn() {
      const idToken = await requestGoogleIdToken();
      if (idToken) {
        await sessionStore.signIn(idToken);
      }
    },
    onError: () => playHaptic('error'),
  });

  return {
    signIn: signInMutation.mutate,
    isSigningIn: signInMutation.isPending,
    hasFailed: signInMutation.isError,
  };
}
