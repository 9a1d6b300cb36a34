import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AlertRegion } from '@/components/Shared/AlertRegion';
import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';

import { useStyles } from './styles';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <AlertRegion message={message} style={[styles.note, styles.error]}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="detail" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </AlertRegion>
  );
}

/** Render these outside a pressable field, whose label would hide them from a screen reader. */
export function FieldNotes({ error, hint }: Omit<FieldProps, 'label'>) {
  const styles = useStyles();

  return (
    <>
      <FieldError message={error} />
      {hint ? (
        <AppText variant="detail" color="secondary" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </>
  );
}

/** The label, underline, error and hint around a control. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();

  return (
    <View>
      <AppText aria-hidden variant="label" color={isFocused ? 'accentText' : 'secondary'}>
        {label}
      </AppText>
      <View style={[styles.control, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      <FieldNotes error={error} hint={hint} />
    </View>
  );
}

export interface FieldValueProps extends FieldProps {
  valueText: string;
  leading?: ReactNode;
  icon?: IconName;
}

/** A field that displays a value which is chosen elsewhere. */
export function FieldValue({
  valueText,
  leading,
  icon = 'chevron-down',
  ...props
}: FieldValueProps) {
  const styles = useStyles();

  return (
    <FieldFrame {...props}>
      {leading}
      <AppText variant="input" numberOfLines={2} style={styles.value}>
        {valueText}
      </AppText>
      <Icon name={icon} size={18} color="secondary" />
    </FieldFrame>
  );
}
