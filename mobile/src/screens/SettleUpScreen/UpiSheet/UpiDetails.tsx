import { setStringAsync } from 'expo-clipboard';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { QrCode } from '@/components/Shared/QrCode';
import { Row } from '@/components/Shared/Row';
import type { Person } from '@/lib/domain/people';
import { buildUpiUrl, type UpiRequest } from '@/lib/domain/upi';
import { playHaptic } from '@/lib/haptics';
import { QR_CODE_COLORS, RADIUS, SPACING } from '@/lib/theme';

/** The height of everything else in the sheet. The QR code shrinks so that all of it fits. */
const RESERVED_HEIGHT = 512;
const MIN_QR_CODE_SIZE = 120;
const MAX_QR_CODE_SIZE = 168;

export function UpiDetails({ request, payee }: { request: UpiRequest; payee: Person }) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;

  // The row confirms the copy itself, because the sheet would cover a snackbar.
  async function copyUpiId(): Promise<void> {
    if (await setStringAsync(request.upiId)) {
      playHaptic('light');
      AccessibilityInfo.announceForAccessibility(t('settle.upi.copied'));
      setIsCopied(true);
    }
  }

  return (
    <>
      <View accessible role="img" aria-label={t('settle.upi.qrCode')} style={styles.qrCode}>
        <QrCode
          value={buildUpiUrl(request)}
          size={clamp(availableHeight, MIN_QR_CODE_SIZE, MAX_QR_CODE_SIZE)}
        />
      </View>
      <RowCard style={styles.card}>
        <Row
          title={request.upiId}
          subtitle={t(isCopied ? 'settle.upi.copied' : 'settle.upi.copy')}
          leading={<PersonAvatar person={payee} />}
          trailing={
            isCopied ? (
              <Icon name="checkmark-circle" color="success" />
            ) : (
              <Icon name="copy-outline" color="accentText" />
            )
          }
          onPress={copyUpiId}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: QR_CODE_COLORS.background,
  },
  card: { paddingVertical: 0, boxShadow: [] },
});
