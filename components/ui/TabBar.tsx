import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { playHaptic } from './haptics';
import { TabBarItem, type TabIconName } from './TabBarItem';

interface TabBarProps extends BottomTabBarProps {
  /** The filled icon of each route, by route name. */
  icons: Record<string, TabIconName>;
}

// The container includes the raised part of the centre button, so that all of the button receives touches.
const RAISED_HEIGHT = 26;
// Android's inset ends at the navigation bar's edge, while the inset of iOS includes a gap above the home indicator.
const INSET_GAP = Platform.OS === 'android' ? spacing.sm : 0;

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const centerIndex = Math.floor(state.routes.length / 2);

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      playHaptic('selection');
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom + INSET_GAP, spacing.gap) }]}
    >
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.3]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.tabs}>
        <View
          style={[
            styles.background,
            { backgroundColor: colors.floating, borderColor: colors.border, boxShadow: shadows.floating },
          ]}
        />
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarBadge } = descriptors[route.key].options;
          return (
            <TabBarItem
              key={route.key}
              label={title}
              icon={icons[route.name]}
              badge={tabBarBadge}
              isSelected={index === state.index}
              isRaised={index === centerIndex}
              onPress={() => selectTab(index)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: 0, pointerEvents: 'box-none' },
  // Hides the content that scrolls beside and below the bar.
  fade: { position: 'absolute', top: 0, bottom: 0, left: -spacing.lg, right: -spacing.lg, pointerEvents: 'none' },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: sizes.tabBar + RAISED_HEIGHT,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBar,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
});
