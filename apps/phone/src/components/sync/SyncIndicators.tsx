import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { retrySync } from '../../../../../src/account/accountThunks';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { spacing } from '../../../../../src/styles/sizes';
import { selectSyncSummary } from '../../../../../src/sync/syncSelectors';
import { useSyncDescription } from '../../hooks/useSyncDescription';
import type { PhoneNavigation } from '../../navigation/routes';
import { IconButton } from '../IconButton';
import { LinkRow } from '../settings/SettingRows';
import { AlertBanner, type AlertBannerProps } from '../AlertBanner';

/** The header's icon, which opens the account screen. */
export function SyncStatusButton(): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const { title, icon, color } = useSyncDescription();
  return (
    <IconButton
      icon={icon}
      color={color}
      label={strings.phone.sync.describeStatus(title)}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export function SyncStatusRow({ onPress }: { onPress(): void }): ReactElement {
  const { title, details, icon, color } = useSyncDescription();
  return (
    <LinkRow
      icon={icon}
      color={color}
      title={title}
      detail={details.join('\n')}
      onPress={onPress}
    />
  );
}

/** Shows above a list while an account's changes cannot sync. */
export function SyncProblemBanner(): ReactElement | null {
  const props = useSyncProblem();
  return (
    props && (
      <View style={styles.container}>
        <AlertBanner {...props} />
      </View>
    )
  );
}

function useSyncProblem(): AlertBannerProps | null {
  const navigation = useNavigation<PhoneNavigation>();
  const dispatch = useAppDispatch();
  const { status, accountStatus, unsentChangeCount } =
    useAppSelector(selectSyncSummary);
  const { icon } = useSyncDescription();
  const text = strings.phone.sync;

  if (accountStatus === 'expired' || accountStatus === 'deleting') {
    return {
      severity: 'warning',
      icon: 'account-alert-outline',
      message: strings.account.statusDetails[accountStatus],
      action: {
        label: strings.account.title,
        onPress: () => navigation.navigate('Account'),
      },
    };
  }
  if (status === 'offline') {
    return {
      severity: 'warning',
      icon,
      message: text.describeOffline(unsentChangeCount),
    };
  }
  if (status === 'error') {
    return {
      severity: 'error',
      icon,
      message: text.failed,
      action: {
        label: strings.common.retry,
        onPress: () => dispatch(retrySync()),
      },
    };
  }
  return null;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
