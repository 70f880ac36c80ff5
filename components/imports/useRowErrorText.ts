import { useTranslation } from 'react-i18next';

import { inputLimits } from '@/constants/inputLimits.gen';
import type { ImportError } from '@/types/api.gen';
import { truncateText } from '@/utils/places';

/** Returns one line of user text for each distinct error. */
export function useRowErrorText(errors: ImportError[]): string {
  const { t } = useTranslation('imports');
  const lines = errors.map(({ code, field, value }) =>
    t(`errors.${code}`, { field: t(`fields.${field}`), value: truncateText(value, inputLimits.Name) }),
  );
  return [...new Set(lines)].join('\n');
}
