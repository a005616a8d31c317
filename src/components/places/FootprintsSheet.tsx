import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { IconButton, SegmentedControl, Text } from '@/components/ui';
import type { SheetStop, SheetTops } from '@/domain/places/sheetStops';
import { usePlaceCounts } from '@/hooks/places/usePlaceCounts';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';

import { DraggableSheet } from './DraggableSheet';
import { PlaceList } from './PlaceList';
import { TripList } from './TripList';

interface FootprintsSheetProps {
  tops: SheetTops;
  stop: SheetStop;
  onStopChange(stop: SheetStop): void;
}

const TABS = ['country', 'city', 'trip'] as const;
/** The button that stands in for dragging visits every stop in turn. */
const NEXT_STOP = { collapsed: 'half', half: 'full', full: 'collapsed' } as const;

export function FootprintsSheet({ tops, stop, onStopChange }: FootprintsSheetProps): ReactNode {
  const { t } = useLocale();
  const [tab, setTab] = useState<(typeof TABS)[number]>('city');
  const { data: counts } = usePlaceCounts();
  const bottomPadding = useBottomClearance() + tops[stop] - tops.full;

  const header = (
    <YStack paddingHorizontal="$lg" paddingBottom="$xs">
      <XStack alignItems="center" marginRight={-10}>
        <XStack flex={1} gap="$sm" alignItems="baseline">
          <Text role="heading" variant="subtitle">
            {t('common.tabs.footprints')}
          </Text>
          {counts && counts.cityCount > 0 && (
            <Text
              variant="label"
              color="$textHint"
              numberOfLines={1}
              adjustsFontSizeToFit
              flexShrink={1}
            >
              {t('places.countryCount', { count: counts.countryCount })}
              {' · '}
              {t('places.cityCount', { count: counts.cityCount })}
            </Text>
          )}
        </XStack>
        <IconButton
          icon={stop === 'full' ? 'chevron-down' : 'chevron-up'}
          iconSize={20}
          color="$textHint"
          label={t(stop === 'full' ? 'places.collapseList' : 'places.expandList')}
          onPress={() => onStopChange(NEXT_STOP[stop])}
        />
      </XStack>
      <SegmentedControl
        options={TABS.map((value) => ({ value, title: t(`places.tabs.${value}`) }))}
        value={tab}
        onChange={(nextTab) => {
          setTab(nextTab);
          if (stop === 'collapsed') onStopChange('half');
        }}
      />
    </YStack>
  );

  return (
    <DraggableSheet tops={tops} stop={stop} onStopChange={onStopChange} header={header}>
      {tab === 'trip' ? (
        <TripList bottomPadding={bottomPadding} />
      ) : (
        <PlaceList key={tab} level={tab} bottomPadding={bottomPadding} />
      )}
    </DraggableSheet>
  );
}
