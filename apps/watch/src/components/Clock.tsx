import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { formatTime } from '../../../../src/history/groupByDay';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { textStyles } from '../styles/textStyles';

export function Clock(): ReactElement {
  const now = useCurrentMinute();
  return (
    <Text allowFontScaling={false} style={textStyles.caption}>
      {formatTime(now)}
    </Text>
  );
}
