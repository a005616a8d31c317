import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { LimitedAccessBanner } from '@/components/access/LimitedAccessBanner';
import { UnsavedPhotosBanner } from '@/components/camera/UnsavedPhotosBanner';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTimeline } from '@/components/home/HomeTimeline';
import { ShortcutChips } from '@/components/home/ShortcutChips';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { Screen, SegmentedControl } from '@/components/ui';
import { TIMELINE_MODES } from '@/domain/grid/gridMetrics';
import { INITIAL_UI_STATE } from '@/domain/uiState';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useLocale } from '@/i18n/LocaleProvider';

export default function HomeScreen(): ReactNode {
  const { t } = useLocale();
  const [mode, setMode] = useStoredValue('homeMode', INITIAL_UI_STATE.homeMode);
  return (
    <Screen>
      <HomeHeader />
      <YStack gap="$xs" paddingBottom={6}>
        <SegmentedControl
          options={TIMELINE_MODES.map((value) => ({ value, title: t(`home.modes.${value}`) }))}
          value={mode ?? INITIAL_UI_STATE.homeMode}
          onChange={setMode}
          marginHorizontal="$lg"
        />
        <ShortcutChips />
        <LimitedAccessBanner />
        <SyncStatusBanner />
        <UnsavedPhotosBanner marginHorizontal="$lg" />
      </YStack>
      <HomeTimeline mode={mode} onModeChange={setMode} />
    </Screen>
  );
}
