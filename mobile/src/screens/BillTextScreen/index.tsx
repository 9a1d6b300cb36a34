import { useTranslation } from 'react-i18next';

import { BillExtraction } from '@/components/BillExtraction';
import { AppText } from '@/components/Shared/AppText';
import { AppTextInput } from '@/components/Shared/AppTextInput';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { FieldError } from '@/components/Shared/Field';
import { Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { createStyles, RADIUS, SPACING } from '@/lib/theme';
import type { StackScreenProps } from '@/navigation/types';

import { useBillTextController } from './useBillTextController';

export function BillTextScreen({ route }: StackScreenProps<'BillText'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useBillTextController();
  const { text, hasText, startExtraction, finishExtraction, pasteText } = controller;

  return (
    <>
      {controller.isExtracting ? (
        <BillExtraction
          source={{ text }}
          tripId={route.params.tripId}
          onFinish={finishExtraction}
        />
      ) : (
        <Screen
          header={<Header title={t('scan.text.title')} />}
          footer={
            <Button label={t('review.title')} isDisabled={!hasText} onPress={startExtraction} />
          }
        >
          <ScrollBody>
            <SectionHeader
              title={t('scan.text.label')}
              link={{ icon: 'clipboard-outline', label: t('scan.text.paste'), onPress: pasteText }}
            />
            <AppTextInput
              aria-label={t('scan.text.label')}
              multiline
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              scrollEnabled={false}
              placeholder={t('scan.text.placeholder')}
              value={text}
              onChangeText={controller.setText}
              style={styles.input}
            />
            <FieldError message={controller.errorMessage} />
            <AppText variant="detail" color="secondary" style={styles.hint}>
              {t('scan.text.hint')}
            </AppText>
          </ScrollBody>
        </Screen>
      )}
      <DiscardSheet guard={controller.discardGuard} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: 220,
    padding: SPACING.lg,
    lineHeight: 28,
    textAlignVertical: 'top',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  hint: { marginTop: SPACING.md },
}));
