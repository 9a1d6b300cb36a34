import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Sheet } from '@/components/Shared/Sheet';
import type { SheetState } from '@/lib/hooks/useSheet';

interface DocumentSheetProps {
  sheet: SheetState;
  onChoosePdf: () => void;
  onChooseText: () => void;
}

export function DocumentSheet({ sheet, onChoosePdf, onChooseText }: DocumentSheetProps) {
  const { t } = useTranslation();
  const pendingAction = useRef<() => void>(null);

  function closeWithAction(action: () => void): void {
    pendingAction.current = action;
    sheet.close();
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return (
    <Sheet
      title={t('scan.bill.document')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onClosed={runPendingAction}
    >
      <RowCard>
        <MenuRow
          title={t('scan.bill.choosePdf')}
          subtitle={t('scan.bill.choosePdfHint')}
          icon="document-attach-outline"
          onPress={() => closeWithAction(onChoosePdf)}
        />
        <MenuRow
          title={t('scan.text.title')}
          subtitle={t('scan.text.summary')}
          icon="chatbubble-ellipses-outline"
          onPress={() => closeWithAction(onChooseText)}
        />
      </RowCard>
      <Footnote icon="share-social-outline" text={t('scan.bill.shareHint')} />
    </Sheet>
  );
}
