import type { ReactElement } from 'react';
import type { FailureScreenProps } from '../../../../src/components/ErrorBoundary';
import { strings } from '../../../../src/localization/strings';
import { MessageCard } from '../components/MessageCard';

export function RecoveryScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  return (
    <MessageCard
      icon={failure === 'newerFormat' ? 'update' : 'alert-outline'}
      {...strings.common.failures[failure]}
      action={{ label: strings.common.retry, onPress: onRetry }}
    />
  );
}
