import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { RowCard } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { Illustration } from '@/components/Shared/Illustration';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Stack } from '@/components/Shared/Stack';

const STEPS = [
  { key: 'open', icon: 'people-outline' },
  { key: 'export', icon: 'download-outline' },
  { key: 'choose', icon: 'document-text-outline' },
] as const;

export function Instructions() {
  const { t } = useTranslation();

  return (
    <Stack gap="lg">
      <Stack align="center" gap="sm">
        <Illustration name="emptyBills" maxSize={180} />
        <AppText role="heading" variant="heading" align="center">
          {t('splitwise.instructions.title')}
        </AppText>
        <AppText color="secondary" align="center">
          {t('splitwise.instructions.hint')}
        </AppText>
      </Stack>
      <RowCard>
        {STEPS.map(({ key, icon }, index) => (
          <MenuRow
            key={key}
            icon={icon}
            title={`${index + 1}. ${t(`splitwise.instructions.${key}.title`)}`}
            subtitle={t(`splitwise.instructions.${key}.hint`)}
          />
        ))}
      </RowCard>
      <Footnote text={t('splitwise.instructions.footnote')} />
    </Stack>
  );
}
