import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

import type { TextBlock } from '@/domain/analysis/assetAnalysis';
import type { Size } from '@/domain/geometry';
import { scaleBox } from '@/domain/viewer/imageGeometry';

const PADDING_PER_IMAGE_WIDTH = 0.01;
const HIGHLIGHT_FILL = 'rgba(255, 138, 130, 0.24)';

interface TextHighlightsProps {
  size: Size;
  textBlocks: readonly TextBlock[];
}

export function TextHighlights({ size, textBlocks }: TextHighlightsProps): ReactNode {
  const padding = size.width * PADDING_PER_IMAGE_WIDTH;
  return textBlocks.map(({ box }, index) => {
    const { x, y, width, height } = scaleBox(box, size);
    return (
      <View
        key={index}
        testID="text-highlight"
        position="absolute"
        pointerEvents="none"
        left={x - padding}
        top={y - padding}
        width={width + 2 * padding}
        height={height + 2 * padding}
        borderRadius={padding * 1.5}
        borderWidth={padding / 3}
        borderColor="$accent"
        backgroundColor={HIGHLIGHT_FILL}
      />
    );
  });
}
