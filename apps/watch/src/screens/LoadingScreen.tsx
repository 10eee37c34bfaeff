import type { ReactElement } from 'react';
import { strings } from '../../../../src/localization/strings';
import { LoadingIndicator } from '../components/LoadingIndicator';

export function LoadingScreen(): ReactElement {
  return <LoadingIndicator label={strings.common.loading} />;
}
