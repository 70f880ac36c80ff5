import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StopPhoto } from '@/components/stops/StopPhoto';
import { IconTile, Row, RowGroup, SectionLabel, useToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import type { Stop } from '@/types/api.gen';

import { NoteSheet } from './NoteSheet';

/** The worker's note and photo of `stop`. */
export function ProofOfDelivery({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation('workday');
  const { camera, crashReporter, linking, tracker } = useServices();
  const { hasPhotoStorage } = useAccount();
  const showToast = useToast();
  const queuedPhoto = useTrackerSelector(({ queuedPhotos }) => queuedPhotos.find(({ stopId }) => stopId === stop.id));
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const hasPhoto = stop.hasPhoto || queuedPhoto !== undefined;
  const uploadCaption = t(queuedPhoto ? 'proof.photoWaiting' : 'proof.photoSent');

  async function takePhoto(): Promise<void> {
    setIsTakingPhoto(true);
    try {
      const capture = await camera.takePhoto();
      if (capture.status === 'taken') {
        await tracker.getWorkday().addPhoto({ stopId: stop.id, fileName: capture.fileName });
      } else if (capture.status === 'denied') {
        const action = { label: t('openSettings'), onPress: () => void linking.openSettings() };
        showToast({ message: t('proof.cameraDenied'), tone: 'warning', action });
      }
    } catch (error) {
      crashReporter.recordError(error, 'takePhoto');
      showToast({ message: t('proof.photoFailed'), tone: 'danger' });
    }
    setIsTakingPhoto(false);
  }

  return (
    <>
      <SectionLabel>{t('proof.title')}</SectionLabel>
      <RowGroup>
        {hasPhotoStorage && (
          <Row
            leading={<IconTile icon="camera-outline" />}
            title={t(hasPhoto ? 'proof.replacePhoto' : 'proof.addPhoto')}
            caption={hasPhoto ? uploadCaption : t('proof.addPhotoCaption')}
            disabled={isTakingPhoto}
            onPress={() => void takePhoto()}
          />
        )}
        <Row
          leading={<IconTile icon="create-outline" />}
          title={t(stop.note ? 'proof.note' : 'proof.addNote')}
          caption={stop.note || t('proof.addNoteCaption')}
          onPress={() => setIsEditingNote(true)}
        />
      </RowGroup>
      {hasPhoto && (
        <StopPhoto
          key={queuedPhoto?.fileName}
          stop={stop}
          localUri={queuedPhoto && camera.getPhotoUri(queuedPhoto.fileName)}
        />
      )}
      {isEditingNote && <NoteSheet stop={stop} onDismiss={() => setIsEditingNote(false)} />}
    </>
  );
}
