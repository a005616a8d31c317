import type { ReactNode } from 'react';
import { Text } from 'react-native';

export default function HomeScreen(): ReactNode {
  return <Text>Keeplight</Text>;
}
