import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';

export function ImportLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('splitwise.title')} />} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
