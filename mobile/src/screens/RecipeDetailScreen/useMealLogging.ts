import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockUseRequest, Unit } from '@/api/generated';
import { useDeleteMeal, useLogMeal } from '@/api/nutrition';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { convertQuantity } from '@/lib/domain/quantity';
import { playHaptic } from '@/lib/haptics';
import { useEnqueueOperations, useReplica } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

function buildVoidOperation(use: StockUseRequest, itemUnit: Unit | undefined): OperationDraft {
  const delta = itemUnit && convertQuantity(use.quantity, use.unit ?? itemUnit, itemUnit);
  return {
    type: 'void_stock_event',
    payload: { id: use.id },
    reversal: { itemId: use.itemId, delta: delta ?? 0 },
  };
}

/** Logs servings of a recipe, with the stock that they used, and offers Undo. */
export function useMealLogging(recipeId: string) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const enqueueOperations = useEnqueueOperations();
  const pantryItems = useReplica((replica) => replica.pantryItems);
  const { mutateAsync: sendMeal, isPending } = useLogMeal();
  const { mutateAsync: deleteMeal } = useDeleteMeal();
  // Kept until a save succeeds, so that a retry after a lost response has one effect.
  const [mealId, setMealId] = useState(randomUUID);

  async function undoMeal(uses: StockUseRequest[]): Promise<void> {
    await deleteMeal(mealId);
    await enqueueOperations(
      ...uses.map((use) => buildVoidOperation(use, pantryItems[use.itemId]?.unit)),
    );
  }

  async function logMeal(servings: number, uses: StockUseRequest[]): Promise<void> {
    await sendMeal({ id: mealId, recipeId, servings, uses });
    setMealId(randomUUID());
    playHaptic('success');
    showSnackbar({
      message: t(uses.length > 0 ? 'nutrition.cook.saved' : 'nutrition.recipe.logged', {
        count: servings,
      }),
      action: { label: t('common.undo'), onPress: () => void undoMeal(uses).catch(showError) },
    });
  }

  return { logMeal, isLogging: isPending };
}
