import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Coordinate } from '@/types/api.gen';
import { getInitials } from '@/utils/names';

import { MARKER_Z_INDEXES, MarkerDisc } from './MarkerDisc';

// The disc's box includes its shadow.
const DISC_BOX_SIZE = sizes.pin + 10;
const TAG_WIDTH = 136;
const TAG_HEIGHT = 24;

interface PinProps {
  coordinate: Coordinate;
  name: string;
  isStale: boolean;
  /** The bold text of the tag beside the disc. Without it there is no tag. */
  title?: string;
  caption?: string;
  isTagAbove?: boolean;
  label: string;
  onPress?: () => void;
}

/** A worker's position. */
export function Pin({ coordinate, name, isStale, title, caption, isTagAbove, label, onPress }: PinProps): ReactElement {
  const { map } = useServices();
  const { colors, isDark } = useTheme();
  return (
    <map.Marker
      coordinate={coordinate}
      width={title ? TAG_WIDTH : DISC_BOX_SIZE}
      height={title ? DISC_BOX_SIZE + TAG_HEIGHT : DISC_BOX_SIZE}
      anchorY={DISC_BOX_SIZE / 2 + (isTagAbove ? TAG_HEIGHT : 0)}
      contentKey={[name, isStale, title, caption, isTagAbove, isDark].join()}
      zIndex={MARKER_Z_INDEXES.pin}
      label={label}
      onPress={onPress}
    >
      <View style={isTagAbove && styles.reversed}>
        <View style={styles.discBox}>
          <MarkerDisc size={sizes.pin} ringWidth={3} color={isStale ? 'stalePin' : 'pin'}>
            <Text variant="bodyStrong" color="onBrand" allowFontScaling={false}>
              {getInitials(name)}
            </Text>
          </MarkerDisc>
        </View>
        {title !== undefined && (
          <View style={[styles.tag, { backgroundColor: colors.floating, borderColor: colors.border }]}>
            <Text variant="captionStrong" numberOfLines={1} allowFontScaling={false} style={styles.title}>
              {title}
            </Text>
            {caption !== undefined && (
              <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.caption}>
                {caption}
              </Text>
            )}
          </View>
        )}
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'column-reverse' },
  discBox: { height: DISC_BOX_SIZE },
  tag: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: TAG_HEIGHT,
    maxWidth: TAG_WIDTH,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
  caption: { flexShrink: 0 },
});
