import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Inline, Stack } from '@/components/Shared/Stack';

import { useStyles } from './styles';

export function StepSection({ steps }: { steps: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <SectionHeader title={t('nutrition.recipe.steps')} />
      <Card>
        <Stack gap="lg">
          {steps.map((step, index) => (
            <Inline key={step} accessible align="flex-start" gap="md">
              <View style={styles.stepNumber}>
                <AppText variant="control" color="accentText">
                  {index + 1}
                </AppText>
              </View>
              <AppText style={styles.stepText}>{step}</AppText>
            </Inline>
          ))}
        </Stack>
      </Card>
    </>
  );
}
