import NetInfo from '@react-native-community/netinfo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import type { IllustrationName } from '@/lib/constants/illustrations';

interface ScanNoticeProps {
  screenTitle: string;
  illustration: IllustrationName;
  title: string;
  hint: string;
  /** The actions, primary first. */
  children: ReactNode;
}

/** Replaces a scanner that cannot continue. */
export function ScanNotice({ screenTitle, children, ...stateProps }: ScanNoticeProps) {
  return (
    <Screen header={<Header title={screenTitle} leading={<CloseButton />} />} footer={children}>
      <ScrollBody>
        <EmptyState {...stateProps} />
      </ScrollBody>
    </Screen>
  );
}

interface OfflineNoticeProps extends Pick<ScanNoticeProps, 'screenTitle' | 'hint' | 'children'> {
  /** Defaults to checking the connection again. */
  onRetry?: () => void;
}

export function OfflineNotice({
  onRetry = NetInfo.refresh,
  children,
  ...props
}: OfflineNoticeProps) {
  const { t } = useTranslation();

  return (
    <ScanNotice illustration="offline" title={t('common.offline')} {...props}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </ScanNotice>
  );
}
