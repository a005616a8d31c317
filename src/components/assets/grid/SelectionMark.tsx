import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { useColors } from '@/theme/useColors';

interface SelectionMarkProps {
  isSelected: boolean;
  isOverPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectionMark({
  isSelected,
  isOverPhoto = false,
  style,
}: SelectionMarkProps): ReactNode {
  const { accent, white, textHint } = useColors();
  return (
    <View
      style={[
        styles.circle,
        isOverPhoto
          ? { borderColor: white, backgroundColor: 'rgba(0,0,0,0.25)' }
          : { borderColor: isSelected ? accent : textHint },
        isSelected && { backgroundColor: accent },
        style,
      ]}
    >
      {isSelected && <Icon name="checkmark" size={15} color="$onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
