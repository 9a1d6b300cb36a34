import { useTranslation } from 'react-i18next';

import { ExpenseType } from '@/api/generated';
import type { IconName } from '@/components/Shared/Icon';
import { IconTile } from '@/components/Shared/IconTile';
import type { Option } from '@/components/Shared/OptionPicker';
import { EXPENSE_TYPE_COLORS } from '@/lib/theme';

const EXPENSE_TYPE_ICONS: Record<ExpenseType, IconName> = {
  groceries: 'basket',
  utilities: 'flash',
  rent: 'home',
  transport: 'car',
  food_out: 'restaurant',
  other: 'shapes',
};

export function ExpenseTypeTile({ type }: { type: ExpenseType }) {
  return <IconTile icon={EXPENSE_TYPE_ICONS[type]} hexColor={EXPENSE_TYPE_COLORS[type]} />;
}

export function useExpenseTypeOptions(): Option<ExpenseType>[] {
  const { t } = useTranslation();
  return Object.values(ExpenseType).map((value) => ({
    value,
    label: t(`common.expenseTypes.${value}`),
  }));
}
