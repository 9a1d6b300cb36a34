import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/Shared/AppText';
import { ChromeBackground } from '@/components/Shared/ChromeBackground';
import { IconButton } from '@/components/Shared/IconButton';
import { CHROME_MAX_FONT_SCALE } from '@/lib/theme';

import { useStyles } from './styles';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
}

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />;
}

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  /** At most two IconButtons. */
  actions?: ReactNode;
  /** Draws no background, for use over the camera. */
  isTransparent?: boolean;
}

export function Header({
  title,
  leading = <BackButton />,
  actions,
  isTransparent = false,
}: HeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The sides have equal widths to centre the title, until a long title would cover the actions.
  const [actionsWidth, setActionsWidth] = useState(0);

  return (
    <View style={[styles.header, !isTransparent && styles.outline, { paddingTop: insets.top }]}>
      {!isTransparent && <ChromeBackground />}
      <View style={styles.bar}>
        <View style={styles.side}>{leading}</View>
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.trailingSide, { minWidth: actionsWidth }]}>
          <View
            onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
            style={styles.actions}
          >
            {actions}
          </View>
        </View>
      </View>
    </View>
  );
}
