import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, View} from 'react-native';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
} from '../../stylesheets';
import {AppText, Icon, useIsShortWindow} from '../generic';
import type {TabParamList} from '../routes';

const TABS = {
  Projects: {icon: LayoutList, labelKey: 'common.tabs.projects'},
  Record: {icon: CircleDot, labelKey: 'common.tabs.record'},
  Settings: {icon: Settings, labelKey: 'common.tabs.settings'},
} as const;

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android lacks. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  function selectTab({key, name}: {key: string; name: string}): void {
    // A focused list scrolls to its top on this event.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View accessibilityRole={TAB_BAR_ROLE} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const {icon, labelKey} = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(labelKey)}
              onPress={() => selectTab(route)}
              style={({pressed}) => [
                styles.tab,
                isShortWindow && styles.horizontalTab,
                pressed && styles.pressedTab,
              ]}>
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                ]}>
                <Icon
                  icon={icon}
                  color={isSelected ? 'appBarBackground' : 'onAppBar'}
                  size={22}
                />
              </View>
              <AppText
                variant="badge"
                color="onAppBar"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {t(labelKey)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {backgroundColor: colors.appBarBackground},
  tabs: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  horizontalTab: {flexDirection: 'row', gap: 8},
  pressedTab: {opacity: 0.7},
  indicator: {
    width: 58,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
  selectedIndicator: {backgroundColor: colors.onAppBar},
}));
