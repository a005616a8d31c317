import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getScreenPosition } from '@/domain/places/mapCamera';
import { TILE_SIZE } from '@/domain/places/mercator';
import type { MapViewport } from '@/hooks/places/usePlainMapCamera';
import { useColors } from '@/theme/useColors';

import { getTileContent, TILE_EXTENT, type TileAddress } from './landTiles';

interface LandTileProps extends TileAddress {
  viewport: DerivedValue<MapViewport>;
}

/** Neighbours overlap by a point, which hides the seams between scaled tiles. */
const DRAWN_SIZE = TILE_SIZE + 1;
const UNITS_PER_POINT = TILE_EXTENT / TILE_SIZE;
const DRAWN_EXTENT = DRAWN_SIZE * UNITS_PER_POINT;
const COAST_WIDTH = 0.7;

/** Drawn once; gestures only transform it. */
export const LandTile = memo(function LandTile({
  level,
  column,
  row,
  viewport,
}: LandTileProps): ReactNode {
  const { mapLand, mapCoast } = useColors();
  const content = useMemo(() => getTileContent({ level, column, row }), [level, column, row]);
  const placement = useAnimatedStyle(() => {
    const { camera, frame } = viewport.get();
    const corner = getScreenPosition(
      { x: column / 2 ** level, y: row / 2 ** level },
      camera,
      frame,
    );
    const scale = 2 ** (camera.zoom - level);
    // A view scales about its centre.
    const offset = ((scale - 1) * DRAWN_SIZE) / 2;
    return {
      transform: [{ translateX: corner.x + offset }, { translateY: corner.y + offset }, { scale }],
    };
  });

  return (
    <Animated.View
      style={[styles.tile, content.kind === 'land' && { backgroundColor: mapLand }, placement]}
    >
      {content.kind === 'coast' && (
        <Svg width={DRAWN_SIZE} height={DRAWN_SIZE} viewBox={`0 0 ${DRAWN_EXTENT} ${DRAWN_EXTENT}`}>
          <Path
            d={content.path}
            fill={mapLand}
            fillRule="evenodd"
            stroke={mapCoast}
            strokeWidth={COAST_WIDTH * UNITS_PER_POINT}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: DRAWN_SIZE,
    height: DRAWN_SIZE,
    pointerEvents: 'none',
  },
});
