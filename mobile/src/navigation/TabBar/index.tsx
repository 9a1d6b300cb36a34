import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { ChromeBackground } from '@/components/Shared/ChromeBackground';
import { Icon } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import { CHROME_MAX_FONT_SCALE } from '@/lib/theme';
import type { TabParamList } from '@/navigation/types';

import { useStyles } from './styles';

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android does not have. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TAB_ICONS = {
  Pantry: 'file-tray-stacked',
  Cart: 'cart',
  Bills: 'receipt',
  Trips: 'airplane',
  More: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route: (typeof state.routes)[number]): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ChromeBackground />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
            </View>
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
