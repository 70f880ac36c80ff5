import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Stop } from '@/types/api.gen';

interface StopPhotoProps {
  stop: Stop;
  /** The file of a photo that has not been uploaded yet. */
  localUri?: string;
}

export function StopPhoto({ stop, localUri }: StopPhotoProps): ReactElement {
  const { t } = useTranslation('workday');
  const { colors } = useTheme();
  const { config, tokenStore } = useServices();
  const [remoteSource, setRemoteSource] = useState<ImageSource>();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (localUri || hasFailed) return;
    const uri = `${config.apiUrl}/stops/${stop.id}/photo`;
    tokenStore.getToken().then(
      (token) => setRemoteSource({ uri, headers: { Authorization: `Bearer ${token}` } }),
      () => setHasFailed(true),
    );
  }, [config.apiUrl, hasFailed, localUri, stop.id, tokenStore]);

  if (hasFailed) {
    return (
      <Banner
        icon="image-outline"
        message={t('proof.photoUnavailable')}
        action={{ label: t('tryAgain'), icon: 'refresh', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={t('proof.photoLabel', { name: stop.place.name })}
      source={localUri ? { uri: localUri } : remoteSource}
      // A retaken photo has the same URL, and a cached one would outlive the session.
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={[styles.photo, { aspectRatio, backgroundColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.card },
});
