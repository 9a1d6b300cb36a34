import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { type PackSize, Unit } from '@/api/generated';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';
import { formatPackQuantity } from '@/lib/domain/packSize';
import { createPackSizeTransform } from '@/lib/forms/packSize';
import { createQuantitySchema, createTextSchema } from '@/lib/forms/schemas';
import { useEnqueueOperations } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

import { buildLineUpdate } from './operations';
import type { LineEdit } from './useLineActions';

const lineSchema = z.object({
  name: createTextSchema(MAX_ITEM_NAME_LENGTH),
  quantity: createQuantitySchema(),
  unit: z.enum(Unit),
  packQuantity: z.string(),
});

type LineFormOutput = z.output<typeof lineSchema> & { packSize: PackSize | undefined };

/** Sends only what changed, so that another member's edit of a different field survives. */
function buildEditOperations(
  { line, item, blockedOperation }: LineEdit,
  { name, quantity, unit, packSize }: LineFormOutput,
): OperationDraft[] {
  const operations: OperationDraft[] = [];
  if (item && packSize) {
    operations.push({ type: 'update_item', payload: { id: item.id, packSize } });
  }
  if (name !== line.name) {
    operations.push(buildLineUpdate(line, { name }));
  }
  if (quantity !== line.quantity || unit !== line.unit) {
    operations.push(buildLineUpdate(line, { quantity, unit }));
  }
  return blockedOperation ? [...operations, blockedOperation] : operations;
}

export function useLineForm(edit: LineEdit, onSaved: () => void) {
  const enqueueOperations = useEnqueueOperations();
  // An open line may be in any unit. Only a purchase has to convert.
  const target = edit.blockedOperation || edit.line.status === 'bought' ? edit.item : undefined;
  const form = useForm<z.input<typeof lineSchema>, unknown, LineFormOutput>({
    resolver: zodResolver(lineSchema.transform(createPackSizeTransform(target))),
  });
  const { reset } = form;

  useLayoutEffect(() => {
    const { name, quantity, unit } = edit.line;
    reset({
      name,
      quantity: String(quantity),
      unit,
      packQuantity: formatPackQuantity(edit.item?.packSize),
    });
  }, [edit, reset]);

  const submitForm = form.handleSubmit(async (values) => {
    if (await enqueueOperations(...buildEditOperations(edit, values))) {
      onSaved();
    }
  });

  return { form, target, submitForm };
}
