import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { ProductImage } from '@/components/Shared/ProductImage';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { playHaptic } from '@/lib/haptics';
import { useEnqueueOperations } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

interface UndoableWrite {
  operations: OperationDraft[];
  undoOperations: OperationDraft[];
  message: string;
  product?: Pick<PantryItem, 'imageUrl' | 'category'>;
}

/** Returns a function that queues operations and offers Undo. It keeps its identity. */
export function useUndoableWrite(): (write: UndoableWrite) => Promise<void> {
  const { t } = useTranslation();
  const enqueueOperations = useEnqueueOperations();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    async ({ operations, undoOperations, message, product }) => {
      playHaptic('light');
      if (await enqueueOperations(...operations)) {
        showSnackbar({
          message,
          leading: product && (
            <ProductImage imageUrl={product.imageUrl} category={product.category} size={36} />
          ),
          action: { label: t('common.undo'), onPress: () => enqueueOperations(...undoOperations) },
        });
      }
    },
    [enqueueOperations, showSnackbar, t],
  );
}
