import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapInsets } from '@/services/map';

const ONLINE_LOAD_TIMEOUT_MS = 15_000;
const OFFLINE_LOAD_TIMEOUT_MS = 3000;

/** Mounted while a map has no tiles. The map SDKs have no tile error event, so failure is inferred from a timeout. */
export function MapUnavailableNotice({ insets }: { insets: MapInsets }): ReactElement | null {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { connectivity } = useServices();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeoutMs = connectivity.isOnline() ? ONLINE_LOAD_TIMEOUT_MS : OFFLINE_LOAD_TIMEOUT_MS;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [connectivity]);

  if (!hasTimedOut) return null;
  return (
    <View style={[styles.area, insets]}>
      <View role="status" style={[styles.notice, { backgroundColor: colors.floating, borderColor: colors.border }]}>
        <Icon name="map-outline" size={22} color="textSecondary" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{t('unavailable.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('unavailable.message')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, alignItems: 'center', padding: spacing.gap, pointerEvents: 'none' },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
