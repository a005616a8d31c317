import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useAccessActions } from '@/hooks/access/useAccessActions';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

export function LimitedAccessBanner(): ReactNode {
  const { t } = useLocale();
  const { changeSelection } = useAccessActions();
  const access = useStore(useRuntime().libraryAccess);
  if (access !== 'limited') return null;
  return (
    <Banner
      icon="lock-closed-outline"
      message={t('access.limitedMessage')}
      action={{ title: t('access.changeSelection'), onPress: changeSelection }}
      marginHorizontal="$lg"
    />
  );
}
