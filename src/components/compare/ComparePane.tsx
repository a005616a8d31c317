import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { ScorePartBars } from '@/components/culling/ScorePartBars';
import { ReasonLabel } from '@/components/groups/ReasonLabel';
import { VerdictBadge } from '@/components/groups/VerdictBadge';
import { Badge, Button, Card, Touchable } from '@/components/ui';
import type { GroupMember } from '@/domain/groups/photoGroup';
import type { PaneName } from '@/hooks/compare/useComparedMembers';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface ComparePaneProps {
  paneName: PaneName;
  member: GroupMember;
  /** In capture order, from 1. */
  position: { number: number; total: number };
  onChangePhoto(): void;
  onChoosePick(): void;
  /** The picture. */
  children: ReactNode;
}

export function ComparePane(props: ComparePaneProps): ReactNode {
  const { paneName, member, position, onChangePhoto, onChoosePick, children } = props;
  const { t } = useLocale();
  const { asset, verdict, score, parts, reasons } = member;
  return (
    <Card flex={1} padding={0} overflow="hidden">
      <View flex={1} minHeight={80} backgroundColor="$black">
        {children}
        <VerdictBadge verdict={verdict} />
        {asset.isPending && (
          <Badge
            icon="trash"
            title={t('culling.pendingMark')}
            position="absolute"
            left={6}
            bottom={6}
          />
        )}
        <Touchable
          label={t(`culling.compare.changePhoto.${paneName}`)}
          onPress={onChangePhoto}
          position="absolute"
          top={0}
          right={0}
          minHeight={MIN_TOUCH_SIZE}
          padding={6}
        >
          <Badge
            icon="chevron-down"
            title={t('culling.compare.position', position)}
            flexDirection="row-reverse"
            minHeight={30}
            paddingHorizontal="$md"
            borderWidth={1}
            borderColor="$textHint"
          />
        </Touchable>
      </View>
      <YStack paddingHorizontal="$md" paddingBottom="$md">
        <XStack minHeight={MIN_TOUCH_SIZE} gap="$sm" alignItems="center">
          <View flex={1}>
            <ReasonLabel score={score} reasons={reasons} numberOfLines={2} />
          </View>
          {verdict !== 'pick' && (
            <Button
              variant="link"
              size="small"
              marginRight={-8}
              title={t('culling.makePick')}
              onPress={onChoosePick}
            />
          )}
        </XStack>
        {parts && <ScorePartBars parts={parts} />}
      </YStack>
    </Card>
  );
}
