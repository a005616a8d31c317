import { styled, View } from '@tamagui/core';

/** A grey block in the shape of the content that is loading. */
export const Skeleton = styled(View, {
  backgroundColor: '$fill',
  borderRadius: '$md',
  opacity: 0.7,
});
