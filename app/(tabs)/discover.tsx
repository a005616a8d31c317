import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LimitedAccessBanner } from '@/components/access/LimitedAccessBanner';
import { LibraryCharts } from '@/components/charts/LibraryCharts';
import { SummaryCard } from '@/components/discover/SummaryCard';
import { VersionFooter } from '@/components/discover/VersionFooter';
import {
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  TabHeader,
} from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

export default function DiscoverScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { appVersion } = useServices();
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.discover')}
        actions={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <YStack flex={1} gap="$sm">
        <LimitedAccessBanner />
        <ScreenScrollView>
          <SummaryCard />
          <ListGroup>
            <ListRow
              icon="gift-outline"
              iconColor="$accentText"
              title={t('discover.whatsNew')}
              value={appVersion}
              onPress={() => router.navigate('/whats-new')}
            />
          </ListGroup>
          <LibraryCharts measure="assetCount" />
          <VersionFooter />
        </ScreenScrollView>
      </YStack>
    </Screen>
  );
}
