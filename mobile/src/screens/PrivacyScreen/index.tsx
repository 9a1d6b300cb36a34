import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { Header } from '@/components/Shared/Header';
import { IconTile } from '@/components/Shared/IconTile';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Inline, Stack } from '@/components/Shared/Stack';

const TOPICS = [
  { key: 'neverSold', icon: 'shield-checkmark-outline' },
  { key: 'billImages', icon: 'receipt-outline' },
  { key: 'storedData', icon: 'server-outline' },
  { key: 'visibility', icon: 'people-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('about.privacy.title')} />}>
      <ScrollBody>
        <Stack>
          {TOPICS.map(({ key, icon }) => (
            <Card key={key}>
              <Stack>
                <Inline gap="md">
                  <IconTile icon={icon} />
                  <AppText role="heading" variant="title" style={styles.title}>
                    {t(`about.privacy.${key}.title`)}
                  </AppText>
                </Inline>
                <AppText color="secondary">{t(`about.privacy.${key}.body`)}</AppText>
              </Stack>
            </Card>
          ))}
        </Stack>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
