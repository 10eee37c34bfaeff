import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BrowserScreen(): ReactElement {
  return <View />;
}
