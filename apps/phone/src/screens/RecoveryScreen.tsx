import type { ReactElement } from 'react';
import type { FailureScreenProps } from '../../../../src/components/ErrorBoundary';
import { strings } from '../../../../src/localization/strings';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { IconTileProps } from '../components/IconTile';

const FAILURE_ICONS: Record<FailureScreenProps['failure'], IconTileProps> = {
  readFailed: { icon: 'database-alert-outline', color: 'danger' },
  newerFormat: { icon: 'update', color: 'accent' },
  exception: { icon: 'lifebuoy', color: 'danger' },
};

export function RecoveryScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  return (
    <EmptyState
      {...FAILURE_ICONS[failure]}
      {...strings.common.failures[failure]}
    >
      <Button icon="refresh" label={strings.common.retry} onPress={onRetry} />
    </EmptyState>
  );
}
