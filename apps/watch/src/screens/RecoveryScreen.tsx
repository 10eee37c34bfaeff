import type { ReactElement } from 'react';
import type { FailureScreenProps } from '../../../../src/components/ErrorBoundary';
import { strings } from '../../../../src/localization/strings';
import { useWatchServices } from '../../../../src/services/ServicesContext';
import { MessageCard } from '../components/MessageCard';
import { SwipeArea } from '../components/SwipeArea';

export function RecoveryScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { exitApp } = useWatchServices();
  return (
    <SwipeArea onSwipeRight={exitApp}>
      <MessageCard
        icon={failure === 'newerFormat' ? 'update' : 'alert-outline'}
        {...strings.common.failures[failure]}
        action={{ label: strings.common.retry, onPress: onRetry }}
      />
    </SwipeArea>
  );
}
