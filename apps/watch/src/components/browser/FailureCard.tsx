import type { ReactElement } from 'react';
import type { IconName } from '../../../../../src/components/shared/Icon';
import { strings } from '../../../../../src/localization/strings';
import type { LoadFailure } from '../../../../../src/page/session/navigationEvents';
import { MessageCard } from '../MessageCard';

const FAILURE_ICONS: Record<LoadFailure['kind'], IconName> = {
  offline: 'wifi-off',
  timeout: 'timer-sand',
  unknownHost: 'web-remove',
  certificate: 'shield-alert',
  tooLarge: 'file-alert-outline',
  unsupportedContent: 'file-question-outline',
  emptyPage: 'file-outline',
  tooManyRedirects: 'sync-alert',
  formResubmission: 'send-outline',
  rendererExited: 'alert-circle-outline',
  httpStatus: 'alert-circle-outline',
  other: 'alert-circle-outline',
};

/** A second request would end the same way, so these cards only lead back. */
const PERMANENT_FAILURE_KINDS: LoadFailure['kind'][] = [
  'certificate',
  'tooLarge',
  'unsupportedContent',
  'tooManyRedirects',
];

interface FailureCardProps {
  failure: LoadFailure;
  onRetry(): void;
  onBack(): void;
}

export function FailureCard({
  failure,
  onRetry,
  onBack,
}: FailureCardProps): ReactElement {
  const { kind } = failure;
  const retryLabel =
    kind === 'formResubmission'
      ? strings.browser.sendAgain
      : strings.common.retry;
  const action = PERMANENT_FAILURE_KINDS.includes(kind)
    ? { label: strings.browser.goBack, onPress: onBack }
    : { label: retryLabel, onPress: onRetry };
  return (
    <MessageCard
      icon={FAILURE_ICONS[kind]}
      tone={kind === 'certificate' ? 'danger' : 'accent'}
      {...describeFailure(failure)}
      action={action}
    />
  );
}

function describeFailure(failure: LoadFailure): {
  title: string;
  message: string;
} {
  if (failure.kind !== 'httpStatus') {
    return strings.browser.failures[failure.kind];
  }
  const { notFound, refused, serverError, message } =
    strings.browser.httpErrors;
  const { status } = failure;
  if (status === 404 || status === 410) {
    return { title: notFound, message: message(status) };
  }
  return {
    title: status >= 500 ? serverError : refused,
    message: message(status),
  };
}
