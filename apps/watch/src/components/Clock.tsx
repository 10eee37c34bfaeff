import { useEffect, useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { formatTime } from '../../../../src/history/groupByDay';
import { textStyles } from '../styles/textStyles';

const MINUTE_MS = 60_000;

export function Clock(): ReactElement {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);

  return (
    <Text allowFontScaling={false} style={textStyles.caption}>
      {formatTime(now)}
    </Text>
  );
}
