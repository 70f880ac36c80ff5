import type { ReactElement } from 'react';

import { type IconName, IconTile, Row, type RowProps } from '@/components/ui';
import type { AddressKind, AddressMatch } from '@/types/api.gen';
import { getAddressWithoutName } from '@/utils/places';

const KIND_ICONS: Record<AddressKind, IconName> = {
  address: 'location',
  street: 'trail-sign',
  business: 'storefront',
  city: 'business',
  coordinates: 'locate',
};

interface AddressRowProps extends Pick<RowProps, 'onPress' | 'trailing' | 'disabled'> {
  match: AddressMatch;
}

export function AddressRow({ match, ...rowProps }: AddressRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      title={match.name}
      caption={getAddressWithoutName(match)}
      leading={<IconTile icon={KIND_ICONS[match.kind]} tone="neutral" />}
    />
  );
}
