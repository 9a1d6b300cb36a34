import times from 'lodash/times';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { AppTextInput } from '@/components/Shared/AppTextInput';
import { FieldError } from '@/components/Shared/Field';
import { Stack } from '@/components/Shared/Stack';
import { extractInviteCode, INVITE_CODE_LENGTH } from '@/lib/domain/inviteCode';

import { useStyles } from './styles';

interface InviteCodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (inviteCode: string) => void;
  onSubmit: () => void;
}

/** One transparent input over eight cells, so that pasting and screen readers work as usual. */
export function InviteCodeField({ value, error, onChange, onSubmit }: InviteCodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack gap="sm">
      <AppText aria-hidden variant="label" color="secondary">
        {t('onboarding.setup.inviteCode')}
      </AppText>
      <View>
        <View aria-hidden style={styles.cells}>
          {times(INVITE_CODE_LENGTH, (index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === INVITE_CODE_LENGTH / 2 && styles.secondGroupCell,
                Boolean(error) && styles.invalidCell,
                isFocused && index === value.length && styles.activeCell,
              ]}
            >
              <AppText variant="heading" allowFontScaling={false}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={t('onboarding.setup.inviteCode')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardType="ascii-capable"
          returnKeyType="go"
          value={value}
          onChangeText={(text) => onChange(extractInviteCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          style={styles.codeInput}
        />
        <FieldError message={error} />
      </View>
      <AppText variant="detail" color="secondary">
        {t('onboarding.setup.inviteCodeHint')}
      </AppText>
    </Stack>
  );
}
