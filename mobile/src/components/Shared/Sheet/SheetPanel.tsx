import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/Shared/AppText';
import { Footer, useKeyboardClearance } from '@/components/Shared/Footer';
import { IconButton } from '@/components/Shared/IconButton';
import { Inline } from '@/components/Shared/Stack';
import { MIN_TARGET_SIZE, SPACING } from '@/lib/theme';

import { useStyles } from './styles';
import { useSheetAnimation } from './useSheetAnimation';

export interface SheetPanelProps {
  isOpen: boolean;
  /** Runs on the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Pinned below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen, for a long form or a search. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  isFullHeight = false,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { keyboardClearance, measureFooter } = useKeyboardClearance();
  const { dragGesture, backdropStyle, panelStyle } = useSheetAnimation(isOpen, onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isFullHeight}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, !isOpen && styles.closing, { paddingTop: insets.top + SPACING.xs }]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, isFullHeight && styles.fullHeightPanel, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {title ? (
              <Inline>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  size={MIN_TARGET_SIZE}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Inline>
            ) : null}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <>
            <KeyboardAwareScrollView
              bottomOffset={keyboardClearance}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.xl },
              ]}
            >
              {children}
            </KeyboardAwareScrollView>
            {footer ? <Footer onLayout={measureFooter}>{footer}</Footer> : null}
          </>
        ) : (
          <>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
              {footer}
            </View>
          </>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
