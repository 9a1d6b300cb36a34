import { StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';

import { navigationRef } from './navigationRef';

/** Opens Scan Bill for each share from another app, and for one that arrived before mounting. */
export function useIncomingShares(): void {
  const { incomingShares } = useServices();
  const showSnackbar = useShowSnackbar();

  useEffect(() => {
    async function openPendingShare(): Promise<void> {
      try {
        const sharedFiles = await incomingShares.takeFiles();
        if (sharedFiles.length > 0) {
          navigationRef.dispatch(StackActions.push('ScanBill', { sharedFiles }));
        }
      } catch {
        showSnackbar({ message: t('scan.errors.unopenedShare') });
      }
    }

    // The calls are serialised, because concurrent ones would each take the same share.
    let lastCall = openPendingShare();
    return incomingShares.subscribe(() => {
      lastCall = lastCall.then(openPendingShare);
    });
  }, [incomingShares, showSnackbar]);
}
