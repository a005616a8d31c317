import type { ReactNode } from 'react';

import { AssetSummary } from '@/components/assets/AssetSummary';
import { ListGroup, ListRow, SectionTitle, Touchable } from '@/components/ui';
import type { AssetFilter } from '@/domain/assetFilter';
import { useFirstAssets } from '@/hooks/useAssetList';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

const BY_SIZE: AssetFilter = { order: 'largest' };
const ROW_COUNT = 5;

export function LargestAssets(): ReactNode {
  const { t } = useLocale();
  const { openViewer, openAssetList } = useAssetNavigation();
  const { data: assets = [] } = useFirstAssets(BY_SIZE, ROW_COUNT);
  if (assets.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('cleanup.largestTitle')} />
      <ListGroup>
        {assets.map((asset) => (
          <Touchable key={asset.id} onPress={() => openViewer(BY_SIZE, asset.id)} minHeight={68}>
            <AssetSummary asset={asset} />
          </Touchable>
        ))}
        <ListRow
          title={t('cleanup.showAllBySize')}
          onPress={() => openAssetList(BY_SIZE, t('cleanup.largestTitle'))}
        />
      </ListGroup>
    </>
  );
}
