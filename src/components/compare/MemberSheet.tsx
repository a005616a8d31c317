import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AssetBadges } from '@/components/assets/AssetBadges';
import { AssetImage } from '@/components/assets/AssetImage';
import { ReasonLabel } from '@/components/groups/ReasonLabel';
import { Icon, Sheet, Text, Touchable } from '@/components/ui';
import type { GroupMember } from '@/domain/groups/photoGroup';
import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';

interface MemberSheetProps {
  /** In capture order. */
  members: readonly GroupMember[];
  selectedId: string;
  isOpen: boolean;
  onClose(): void;
  onSelect(assetId: string): void;
}

export function MemberSheet(props: MemberSheetProps): ReactNode {
  const { members, selectedId, isOpen, onClose, onSelect } = props;
  const { t } = useLocale();
  const paddingBottom = useFloatingBarOffset();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('culling.compare.chooseTitle')}
      isScrollDisabled
    >
      <FlatList
        data={members}
        keyExtractor={({ assetId }) => assetId}
        windowSize={5}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: { asset, verdict, score, reasons }, index }) => (
          <Touchable
            role="radio"
            isChecked={asset.id === selectedId}
            onPress={() => {
              onClose();
              onSelect(asset.id);
            }}
            flexDirection="row"
            alignItems="center"
            gap="$md"
            paddingVertical={6}
            paddingHorizontal="$xl"
          >
            <View width={72} height={56} borderRadius="$md" overflow="hidden">
              <AssetImage
                assetId={asset.id}
                version={asset.modifiedAt}
                style={StyleSheet.absoluteFill}
              />
              <AssetBadges asset={asset} />
            </View>
            <YStack flex={1}>
              <Text weight={500}>
                {t('culling.compare.photoNumber', { number: index + 1 })} ·{' '}
                {t(`similar.verdict.${verdict}`)}
              </Text>
              <ReasonLabel score={score} reasons={reasons} numberOfLines={2} />
            </YStack>
            {asset.id === selectedId && <Icon name="checkmark" color="$accentText" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}
