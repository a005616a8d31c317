import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Rect } from '@/domain/geometry';
import { scaleBox } from '@/domain/viewer/imageGeometry';
import type { TextSelectionLayerProps } from '@/platform/ViewerServices';

const FONT_SIZE_PER_LINE_HEIGHT = 0.8;
const SELECTION_COLOR = 'rgba(64, 140, 255, 0.45)';

/** Invisible selectable text over each recognised box, for platforms without Live Text. */
export function SelectableTextLayer({ size, textBlocks }: TextSelectionLayerProps): ReactNode {
  return textBlocks.map(({ text, box }, index) => (
    <SelectableBlock key={index} text={text} frame={scaleBox(box, size)} />
  ));
}

/** Lays `text` out without wrapping, then stretches it to the width of `frame`. */
function SelectableBlock({ text, frame }: { text: string; frame: Rect }): ReactNode {
  const [naturalWidth, setNaturalWidth] = useState(0);
  const lineHeight = frame.height / text.split('\n').length;
  const fontSize = Math.max(1, lineHeight * FONT_SIZE_PER_LINE_HEIGHT);
  const scaleX = naturalWidth > 0 ? frame.width / naturalWidth : 1;
  const unwrappedWidth = 2 * fontSize * text.length;

  return (
    <View style={[styles.block, { left: frame.x, top: frame.y, width: unwrappedWidth }]}>
      <Text
        selectable
        selectionColor={SELECTION_COLOR}
        allowFontScaling={false}
        onLayout={(event) => setNaturalWidth(event.nativeEvent.layout.width)}
        style={[styles.text, { fontSize, lineHeight, transform: [{ scaleX }] }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', alignItems: 'flex-start', pointerEvents: 'box-none' },
  // Android reads transparent black as an unset colour, and draws the text in black.
  text: { color: 'rgba(255, 255, 255, 0)', includeFontPadding: false, transformOrigin: 'left' },
});
