import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import xor from 'lodash/xor';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Unit } from '@/api/generated';
import { MAX_BILL_LINE_NAME_LENGTH } from '@/lib/constants/limits';
import { type BillLine, findStockTarget } from '@/lib/domain/billLines';
import { formatPackQuantity } from '@/lib/domain/packSize';
import type { ProductOption, ProductReference } from '@/lib/domain/productOptions';
import { formatMoneyInput } from '@/lib/format/money';
import { createPackSizeTransform } from '@/lib/forms/packSize';
import { createMoneySchema, createQuantitySchema, createTextSchema } from '@/lib/forms/schemas';

import type { ReviewSectionProps } from '../useReviewBillController';

const lineSchema = z.object({
  name: createTextSchema(MAX_BILL_LINE_NAME_LENGTH),
  quantity: createQuantitySchema(),
  unit: z.enum(Unit),
  packQuantity: z.string(),
  pricePaise: createMoneySchema(0),
  product: z.custom<ProductReference | null>(),
  participantIds: z.array(z.string()).min(1, { error: () => t('expenses.split.noParticipants') }),
  addToPantry: z.boolean(),
  isAlreadyAdded: z.boolean(),
  isOldStockFinished: z.boolean(),
});

export type LineFormValues = z.input<typeof lineSchema>;
type LineFormOutput = z.output<typeof lineSchema> & Pick<BillLine, 'packSize'>;

export function useLineForm(line: BillLine, controller: ReviewSectionProps['controller']) {
  const { lines, people, itemById, canStock, confirmLine } = controller;
  const allParticipantIds = people.map((person) => person.id);
  const initialSharerIds = line.participantIds.length > 0 ? line.participantIds : allParticipantIds;
  const isNew = line.name === '';

  function findTarget({
    name,
    product,
    addToPantry,
  }: Pick<BillLine, 'name' | 'product' | 'addToPantry'>) {
    return findStockTarget(
      { ...line, name, product, addToPantry: canStock && addToPantry },
      lines,
      itemById,
    );
  }

  const form = useForm<LineFormValues, unknown, LineFormOutput>({
    resolver(values, ...options) {
      const schema = lineSchema.transform(createPackSizeTransform(findTarget(values)));
      return zodResolver(schema)(values, ...options);
    },
    defaultValues: {
      name: line.name,
      quantity: String(line.quantity),
      unit: line.unit,
      packQuantity: formatPackQuantity(line.packSize ?? findTarget(line)?.packSize),
      pricePaise: isNew ? '' : formatMoneyInput(line.pricePaise),
      product: line.product,
      participantIds: initialSharerIds,
      addToPantry: line.addToPantry,
      isAlreadyAdded: line.isAlreadyAdded,
      isOldStockFinished: line.isOldStockFinished,
    },
  });
  const [name, product, addToPantry] = useWatch({
    control: form.control,
    name: ['name', 'product', 'addToPantry'],
  });
  // The cart purchase belongs to the item that the server matched.
  const cartPurchase = product?.itemId === line.product?.itemId ? line.cartPurchase : null;

  // A missing pack size blocks saving the bill, so its message shows as soon as the sheet opens.
  const { trigger } = form;
  useEffect(() => {
    void trigger('packQuantity');
  }, [trigger]);

  /** A null `option` clears the name, which the server would otherwise match in the same way. */
  function selectProduct(option: ProductOption | null): void {
    const values = {
      ...form.getValues(),
      product: option,
      name: option?.name ?? '',
      packQuantity: option?.itemId ? formatPackQuantity(option.packSize) : '',
      isAlreadyAdded: line.isAlreadyAdded && option?.itemId === line.product?.itemId,
      isOldStockFinished: false,
    };
    form.reset(values, { keepDefaultValues: true });
  }

  const submitLine = form.handleSubmit(({ packQuantity, participantIds, ...fields }) => {
    const sharerIds = allParticipantIds.filter((id) => participantIds.includes(id));
    const isSharedByAll = sharerIds.length === allParticipantIds.length;
    confirmLine(
      { ...line, ...fields, cartPurchase, participantIds: isSharedByAll ? [] : sharerIds },
      xor(sharerIds, initialSharerIds).length > 0,
    );
  });

  return {
    form,
    isNew,
    cartPurchase,
    target: findTarget({ name, product, addToPantry }),
    selectProduct,
    submitLine,
  };
}
