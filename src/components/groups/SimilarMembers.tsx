import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { Icon, Touchable } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import type { Reason } from '@/domain/culling/verdict';
import type { GroupMember, PhotoGroup } from '@/domain/groups/photoGroup';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';

import { MemberStrip } from './MemberStrip';
import { ReasonLabel } from './ReasonLabel';
import { VerdictBadge } from './VerdictBadge';

export interface MembersProps {
  group: PhotoGroup;
  onOpen(asset: AssetRef): void;
  onChoosePick(assetId: string): void;
}

/** The best shot, large, above the others. */
export function SimilarMembers({ group, onOpen, onChoosePick }: MembersProps): ReactNode {
  const { t, formatTime } = useLocale();
  const { best, members } = group;

  function renderMember(member: GroupMember): ReactElement {
    const { asset, score, isRedundant } = member;
    const isKept = score !== null && !isRedundant && !asset.isPending;
    return (
      <YStack gap="$xs">
        <View>
          <AssetThumbnail asset={asset} onPress={onOpen} style={styles.tile}>
            {isKept && <VerdictBadge verdict="alternate" title={t('similar.keep')} />}
          </AssetThumbnail>
          {!asset.isPending && (
            <PickButton
              label={t('similar.makePick', { time: formatTime(asset.createdAt) })}
              onPress={() => onChoosePick(asset.id)}
            />
          )}
        </View>
        <ReasonLabel score={score} reasons={[getLeadingReason(member, isKept)]} numberOfLines={2} />
      </YStack>
    );
  }

  return (
    <>
      <AssetThumbnail asset={best.asset} size="full" onPress={onOpen} style={styles.hero}>
        {(best.score !== null || best.reasons.includes('userPick')) && (
          <VerdictBadge verdict="pick" title={t('similar.best')} score={best.score} />
        )}
      </AssetThumbnail>
      <MemberStrip members={members.slice(1)} renderMember={renderMember} />
    </>
  );
}

/** Explains what "keep best, queue rest" does with a member, which can differ from its verdict. */
function getLeadingReason({ verdict, reasons }: GroupMember, isKept: boolean): Reason {
  // It duplicates a close second, but not the best shot.
  if (isKept && verdict === 'delete') return 'differentShot';
  // A fault, such as closed eyes, says more than "close second" does.
  return reasons.find((reason) => reason !== 'closeSecond') ?? 'closeSecond';
}

function PickButton(props: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable
      position="absolute"
      right={0}
      top={0}
      width={MIN_TOUCH_SIZE}
      height={MIN_TOUCH_SIZE}
      padding={4}
      alignItems="flex-end"
      {...props}
    >
      <View padding={6} borderRadius="$full" backgroundColor="$overlay">
        <Icon name="star-outline" size={15} color="$white" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 5 / 3, borderRadius: RADIUS.md },
  tile: { aspectRatio: 6 / 5, borderRadius: RADIUS.md },
});
