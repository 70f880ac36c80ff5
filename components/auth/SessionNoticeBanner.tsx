import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';

export function SessionNoticeBanner(): ReactElement | null {
  const { t } = useTranslation('auth');
  const notice = useAppSelector((state) => state.session.notice);
  if (!notice) return null;
  return (
    <Banner
      tone={notice.type === 'accountDeleted' ? 'success' : 'warning'}
      message={t(`notice.${notice.type}`, notice)}
    />
  );
}
