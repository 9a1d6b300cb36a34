import { useMutation } from '@tanstack/react-query';

import { exportExpenses, type ExportExpensesData } from '@/api/generated';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';

/** Excel needs it to read the file as UTF-8, and decoding the response can remove it. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads expenses as a CSV file and offers it in the share sheet. */
export function useExportExpenses() {
  const { files } = useServices();

  return useMutation({
    async mutationFn(query: ExportExpensesData['query']) {
      const { data } = await exportExpenses({ query });
      const text = data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
      await files.shareTextFile({ name: 'samaan-expenses.csv', mimeType: 'text/csv', text });
    },
    onError: useShowError(),
  });
}
