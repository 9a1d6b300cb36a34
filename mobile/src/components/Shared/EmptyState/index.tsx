import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage, isNetworkError } from '@/api/errors';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Illustration } from '@/components/Shared/Illustration';
import { Stack } from '@/components/Shared/Stack';
import type { IllustrationName } from '@/lib/constants/illustrations';
import { SPACING } from '@/lib/theme';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  hint?: string;
  /** The actions, primary first. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, hint, children }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="sm" style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText color="secondary" align="center" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {children ? <Stack style={styles.actions}>{children}</Stack> : null}
    </Stack>
  );
}

export function OfflineState({
  onRetry,
  children,
}: {
  onRetry?: () => void;
  children?: ReactNode;
}) {
  const { t } = useTranslation();

  return (
    <EmptyState illustration="offline" title={t('common.offline')} hint={t('common.offlineHint')}>
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  if (isNetworkError(error)) {
    return <OfflineState onRetry={onRetry} />;
  }
  return (
    <EmptyState
      illustration="serverError"
      title={title ?? t('common.loadFailed')}
      hint={getErrorMessage(error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl },
  text: { maxWidth: 270 },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: SPACING.md },
});
