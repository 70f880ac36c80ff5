import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { useErrorToast } from '@/components/connection/useErrorToast';
import { Button, Header, playHaptic, Screen, useConfirm, useDiscardGuard, useToast } from '@/components/ui';
import { useArchivePlaceMutation, useCreatePlaceMutation, useUpdatePlaceMutation } from '@/store/placesApi';
import type { Coordinate, Place } from '@/types/api.gen';
import { DEFAULT_RADIUS_M } from '@/utils/places';

import { PlaceFields, type PlaceFormValues } from './PlaceFields';

interface PlaceFormProps {
  /** The place to edit. Without it, the form creates one. */
  place?: Place;
  /** The initial location of a new place. */
  coordinate?: Coordinate;
}

function getFormValues({ place, coordinate }: PlaceFormProps): PlaceFormValues {
  return {
    location: place ? { lat: place.lat, lon: place.lon } : (coordinate ?? null),
    name: place?.name ?? '',
    address: place?.address ?? '',
    radiusM: place?.radiusM ?? DEFAULT_RADIUS_M,
    alertOnArrival: place?.alertOnArrival ?? false,
    contactPhone: place?.contactPhone ?? '',
    accessNotes: place?.accessNotes ?? '',
  };
}

export function PlaceForm({ place, coordinate }: PlaceFormProps): ReactElement {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const showError = useErrorToast();
  const showToast = useToast();
  const confirmAction = useConfirm();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [createPlace, creation] = useCreatePlaceMutation();
  const [updatePlace, update] = useUpdatePlaceMutation();
  const [archivePlace, archival] = useArchivePlaceMutation();
  // A cached `place` is replaced when its refetch ends; the fields that the user has edited keep their text.
  const form = useForm({
    values: getFormValues({ place, coordinate }),
    resetOptions: { keepDirtyValues: true },
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeave = useDiscardGuard(isDirty);

  function closeForm(message: string): void {
    showToast({ message });
    allowLeave();
    navigation.goBack();
  }

  async function savePlace({ location, ...values }: PlaceFormValues): Promise<void> {
    if (!location) return;
    const input = { ...values, ...location, name: values.name.trim() };
    const { data } = await (place ? updatePlace({ placeId: place.id, update: input }) : createPlace(input));
    if (data) {
      playHaptic('success');
      closeForm(t('editor.saved', { name: data.name }));
    }
  }

  // The form's own handling would focus a text field, whose keyboard scrolls a location error out of view.
  function revealFirstError(errors: FieldErrors<PlaceFormValues>): void {
    if (errors.location) scrollRef.current?.scrollTo({ y: 0 });
    else form.setFocus(Object.keys(errors)[0] as keyof PlaceFormValues);
  }

  async function deletePlace({ id, name }: Place): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('editor.deleteTitle', { name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('editor.deleteConfirm'),
      icon: 'trash',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await archivePlace(id);
    if (error) {
      showError(error);
    } else {
      closeForm(t('editor.deleted', { name }));
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          overline={place?.name ?? t('title')}
          title={t(place ? 'editor.editTitle' : 'editor.createTitle')}
          onBack={() => navigation.goBack()}
          actions={
            place && [
              {
                icon: 'trash-outline',
                label: t('editor.delete'),
                disabled: archival.isLoading,
                onPress: () => void deletePlace(place),
              },
            ]
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={creation.error ?? update.error} />
          <Button
            icon="checkmark"
            label={t('editor.save')}
            loading={isSubmitting}
            onPress={() => void form.handleSubmit(savePlace, revealFirstError)()}
          />
        </>
      }
    >
      <PlaceFields form={form} />
    </Screen>
  );
}
