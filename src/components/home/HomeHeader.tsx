import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { IconButton, ProgressRing, TabHeader, Touchable } from '@/components/ui';
import { getReviewedPercent } from '@/domain/asset';
import { useLibraryTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

export const HomeHeader = memo(function HomeHeader(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { data: totals } = useLibraryTotals();
  const percent = totals ? getReviewedPercent(totals) : 0;
  return (
    <TabHeader
      title={t('common.appName')}
      actions={
        <>
          {totals && totals.assetCount > 0 && (
            <Touchable
              label={t('home.progress', { percent })}
              onPress={() => router.navigate('/review')}
              width="$touch"
              height="$touch"
              alignItems="center"
              justifyContent="center"
            >
              <ProgressRing percent={percent} size={36} />
            </Touchable>
          )}
          <IconButton
            icon="search-outline"
            label={t('home.search')}
            onPress={() => router.navigate('/search')}
          />
          <IconButton
            icon="camera-outline"
            label={t('home.camera')}
            onPress={() => router.navigate('/camera')}
          />
        </>
      }
    />
  );
});
