import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, type IconName, IconTile, Text, useAnnouncement } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';

export interface WorkdayStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
}

/** The tracking indicator. */
export function StatusHeading({ icon, tone, title, caption }: WorkdayStatus): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Caption>{caption}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
});
