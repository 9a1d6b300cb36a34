import appIcon from '@assets/brand/icon.png';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Segmented } from '@/components/Shared/Segmented';
import { Inline, Stack } from '@/components/Shared/Stack';
import { Switch } from '@/components/Shared/Toggle';
import type { StackScreenProps } from '@/navigation/types';

import { SettingsSheets } from './SettingsSheets';
import { styles } from './styles';
import { useSettingsController } from './useSettingsController';

const APPEARANCES = ['system', 'dark', 'light'] as const;
const LANGUAGES = ['system', 'en', 'hi'] as const;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const controller = useSettingsController();
  const { currentPerson, preferences, updatePreferences } = controller;

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollBody>
        <Inline gap="lg" style={styles.profile}>
          <PersonAvatar person={currentPerson} size={56} />
          <Stack style={styles.profileText}>
            <AppText variant="heading">{currentPerson.name}</AppText>
            <AppText color="secondary">{t('settings.signedInWithGoogle')}</AppText>
          </Stack>
          <IconButton
            icon="create-outline"
            label={t('settings.name.edit')}
            onPress={controller.nameSheet.open}
          />
        </Inline>
        <RowCard>
          <MenuRow
            icon="notifications-outline"
            title={t('settings.notifications')}
            subtitle={t('settings.notificationsHint')}
            trailingControl={
              <Switch
                label={t('settings.notifications')}
                isChecked={preferences.isReminderEnabled}
                onChange={controller.setIsReminderEnabled}
              />
            }
          />
          <MenuRow
            icon="flash-outline"
            title={t('settings.upi.title')}
            subtitle={currentPerson.upiId || t('settings.upi.missing')}
            onPress={controller.upiSheet.open}
          />
        </RowCard>

        <SectionHeader title={t('settings.theme')} />
        <Segmented
          label={t('settings.theme')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />

        <SectionHeader title={t('settings.language')} />
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />

        <SectionHeader title={t('settings.account')} />
        <RowCard>
          <MenuRow
            icon="shield-checkmark-outline"
            title={t('about.privacy.title')}
            subtitle={t('about.privacy.neverSold.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <MenuRow
            icon="heart-outline"
            title={t('about.credits.title')}
            subtitle={t('settings.creditsHint')}
            onPress={() => navigation.navigate('Credits')}
          />
          <MenuRow
            icon="download-outline"
            title={t('settings.download')}
            isBusy={controller.isDownloading}
            onPress={controller.downloadData}
          />
          <MenuRow
            icon="log-out-outline"
            title={t('settings.signOut.row')}
            onPress={controller.signOutSheet.open}
          />
          <MenuRow
            isDestructive
            icon="trash-outline"
            title={t('settings.deletion.row')}
            onPress={controller.deletionSheet.open}
          />
        </RowCard>

        <Stack align="center" gap="sm" style={styles.about}>
          <Image accessibilityLabel="" source={appIcon} style={styles.appIcon} />
          <AppText variant="caption" color="secondary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </Stack>
      </ScrollBody>
      <SettingsSheets controller={controller} />
    </Screen>
  );
}
