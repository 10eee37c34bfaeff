import type { ReactElement } from 'react';
import { strings } from '../../../../src/localization/strings';
import { useWatchServices } from '../../../../src/services/ServicesContext';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { SwipeArea } from '../components/SwipeArea';

export function LoadingScreen(): ReactElement {
  const { exitApp } = useWatchServices();
  return (
    <SwipeArea onSwipeRight={exitApp}>
      <LoadingIndicator label={strings.common.loading} />
    </SwipeArea>
  );
}
