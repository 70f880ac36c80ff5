import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, fontFamilies, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type FilledName<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

/** An icon that also has an `-outline` form, which an unselected tab shows. */
export type TabIconName = FilledName<IconName>;

interface TabBarItemProps {
  label: string;
  icon: TabIconName;
  badge?: number | string;
  isSelected: boolean;
  isRaised: boolean;
  onPress: () => void;
}

export function TabBarItem(props: TabBarItemProps): ReactElement {
  const { label, icon, badge, isSelected, isRaised, onPress } = props;
  const { colors, gradients } = useTheme();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      accessibilityValue={{ text: badge?.toString() }}
      onPress={onPress}
      style={styles.tab}
    >
      {isRaised ? (
        <View style={[styles.ring, { backgroundColor: applyOpacity(gradients.centerTab[0], 0.2) }]}>
          <Gradient colors={gradients.centerTab} style={styles.raisedButton}>
            <Icon name={icon} size={26} color="onBrand" />
          </Gradient>
        </View>
      ) : (
        <View style={styles.icon}>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
          {badge ? (
            <View style={[styles.badge, { backgroundColor: colors.dangerFill }]}>
              <Text variant="captionStrong" color="onBrand" align="center" allowFontScaling={false}>
                {badge}
              </Text>
            </View>
          ) : null}
        </View>
      )}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!isSelected && styles.unselectedLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    minHeight: sizes.tabBar,
    paddingBottom: 10,
  },
  ring: { padding: 4, borderRadius: 32, marginBottom: -1 },
  raisedButton: { width: 56, height: 56, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  badge: { position: 'absolute', top: -6, left: '52%', minWidth: 18, paddingHorizontal: 4, borderRadius: 9 },
  unselectedLabel: { fontFamily: fontFamilies.medium },
});
