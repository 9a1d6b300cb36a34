import { useTrip } from '@/components/Expenses/ledgerHooks';
import { useExpenseList } from '@/components/Expenses/useExpenseList';
import { useExportExpenses } from '@/lib/hooks/useExportExpenses';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function useTripDetailController(tripId: string) {
  const navigation = useStackNavigation();
  const exportMutation = useExportExpenses();

  return {
    trip: useTrip(tripId),
    list: useExpenseList({ tripId }),
    isExporting: exportMutation.isPending,
    exportExpenses: () => exportMutation.mutate({ tripId }),
    openTripForm: () => navigation.navigate('TripForm', { tripId }),
    openExpenseForm: () => navigation.navigate('ExpenseForm', { tripId }),
    openImport: () => navigation.navigate('SplitwiseImport', { tripId }),
  };
}
