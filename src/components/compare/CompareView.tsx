import { YStack } from '@tamagui/stacks';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, ScreenHeader } from '@/components/ui';
import type { PaneLayout } from '@/domain/culling/sharedZoom';
import type { Size } from '@/domain/geometry';
import type { PhotoGroup } from '@/domain/groups/photoGroup';
import { getImageFrame } from '@/domain/viewer/imageGeometry';
import type { ComparedMembers, PaneName } from '@/hooks/compare/useComparedMembers';
import { useFacePairs } from '@/hooks/compare/useFacePairs';
import { useSharedZoom } from '@/hooks/compare/useSharedZoom';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useLocale } from '@/i18n/LocaleProvider';

import { ComparePane } from './ComparePane';
import { MemberSheet } from './MemberSheet';
import { ZoomedPicture } from './ZoomedPicture';
import { ZoomToolbar } from './ZoomToolbar';

const PANE_NAMES = ['first', 'second'] as const;

interface CompareViewProps {
  group: PhotoGroup;
  comparedMembers: ComparedMembers;
}

export function CompareView({ group, comparedMembers }: CompareViewProps): ReactNode {
  const { t } = useLocale();
  const { choosePick } = useGroupActions();
  const { width } = useWindowDimensions();
  const [viewports, setViewports] = useState<Partial<Record<PaneName, Size>>>({});
  const [sheet, setSheet] = useState({ paneName: 'first' as PaneName, isOpen: false });
  const facePairs = useFacePairs(comparedMembers.first.assetId, comparedMembers.second.assetId);
  const zoomControls = useSharedZoom(getPaneLayout('first'), facePairs);
  const { faceIndex, showNextFace } = zoomControls;
  const members = sortBy(group.members, [({ asset }) => asset.createdAt, 'assetId']);

  function getPaneLayout(paneName: PaneName): PaneLayout {
    const viewport = viewports[paneName] ?? { width, height: width / 2 };
    const { width: frameWidth, height } = getImageFrame(comparedMembers[paneName].asset, viewport);
    return { viewport, frame: { width: frameWidth, height }, isSecond: paneName === 'second' };
  }

  return (
    <>
      <ScreenHeader
        title={t('culling.compare.title')}
        subtitle={
          faceIndex !== null
            ? t('culling.compare.facePosition', { number: faceIndex + 1, total: facePairs.length })
            : t(`similar.groupTitle.${group.kind}`, { count: members.length })
        }
        actions={
          facePairs.length > 0 && (
            <Button
              variant="link"
              size="small"
              icon="happy-outline"
              title={t('culling.compare.faces')}
              onPress={showNextFace}
            />
          )
        }
      />
      <YStack flex={1} gap="$sm" paddingHorizontal="$sm">
        {PANE_NAMES.map((paneName) => {
          const member = comparedMembers[paneName];
          return (
            <ComparePane
              key={paneName}
              paneName={paneName}
              member={member}
              position={{ number: members.indexOf(member) + 1, total: members.length }}
              onChangePhoto={() => setSheet({ paneName, isOpen: true })}
              onChoosePick={() => choosePick(group.id, member.assetId)}
            >
              <ZoomedPicture
                asset={member.asset}
                zoom={zoomControls.zoom}
                pane={getPaneLayout(paneName)}
                onResize={(size) => setViewports((sizes) => ({ ...sizes, [paneName]: size }))}
              />
            </ComparePane>
          );
        })}
      </YStack>
      <ZoomToolbar controls={zoomControls} />
      <MemberSheet
        members={members}
        selectedId={comparedMembers[sheet.paneName].assetId}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        onSelect={(assetId) => comparedMembers.selectMember(sheet.paneName, assetId)}
      />
    </>
  );
}
