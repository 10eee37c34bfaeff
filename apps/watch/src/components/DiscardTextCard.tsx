import type { ReactElement } from 'react';
import { strings } from '../../../../src/localization/strings';
import { ConfirmCard } from './ConfirmCard';

interface DiscardTextCardProps {
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before going back loses typed text. */
export function DiscardTextCard(props: DiscardTextCardProps): ReactElement {
  return (
    <ConfirmCard
      question={strings.keyboard.discardQuestion}
      confirmLabel={strings.keyboard.discard}
      confirmIcon="delete"
      {...props}
    />
  );
}
