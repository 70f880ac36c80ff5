import type { ReactElement } from 'react';
import { useController, type UseFormReturn, type ValidationValueMessage } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow, FormTextField, IconTile, RowGroup, SectionLabel } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useTextRules } from '@/hooks/useTextRules';
import type { AddressMatch, Coordinate, Place } from '@/types/api.gen';
import { convertMatchToPlace } from '@/utils/places';

import { LocationPicker } from './LocationPicker';
import { RadiusSlider } from './RadiusSlider';

export interface PlaceFormValues extends Omit<Place, 'id' | 'companyId' | 'lat' | 'lon'> {
  location: Coordinate | null;
}

export function PlaceFields({ form }: { form: UseFormReturn<PlaceFormValues> }): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const nameRules = useTextRules()(inputLimits.Name, t('editor.nameRequired'));
  const { control, getValues, setValue } = form;
  const location = useController({ control, name: 'location', rules: { required: t('editor.locationRequired') } });
  const radius = useController({ control, name: 'radiusM' });

  function limitLength({ maxLength }: { maxLength: number }): { maxLength: ValidationValueMessage<number> } {
    return { maxLength: { value: maxLength, message: t('common:validation.tooLong', { maxLength }) } };
  }

  function changeLocation(coordinate: Coordinate, match?: AddressMatch): void {
    location.field.onChange(coordinate);
    if (!match || match.kind === 'coordinates') return;

    const { name, address } = convertMatchToPlace(match);
    setValue('address', address, { shouldDirty: true, shouldValidate: true });
    if (getValues('name').trim() === '') {
      setValue('name', name, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <LocationPicker
        location={location.field.value ?? undefined}
        radiusM={radius.field.value}
        error={location.fieldState.error?.message}
        onChange={changeLocation}
      >
        <RadiusSlider radiusM={radius.field.value} onChange={radius.field.onChange} />
      </LocationPicker>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="words"
        rules={{ validate: (_value, { name }) => nameRules.validate(name) }}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('editor.address')}
        placeholder={t('editor.addressPlaceholder')}
        rules={limitLength(inputLimits.StreetAddress)}
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="alertOnArrival"
          leading={<IconTile icon="notifications" />}
          title={t('editor.alert')}
          caption={t('editor.alertCaption')}
        />
      </RowGroup>
      <SectionLabel>{t('editor.forWorkers')}</SectionLabel>
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('editor.phone')}
        inputMode="tel"
        rules={limitLength(inputLimits.PhoneNumber)}
      />
      <FormTextField
        multiline
        control={control}
        name="accessNotes"
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        rules={limitLength(inputLimits.Note)}
      />
    </>
  );
}
