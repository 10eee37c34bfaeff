import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { retrySync } from '../../../../src/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { useWatchServices } from '../../../../src/services/ServicesContext';
import { watchColors } from '../../../../src/styles/colors';
import { describeSyncStatus } from '../../../../src/sync/describeSyncStatus';
import {
  selectAccountEmail,
  selectSyncSummary,
} from '../../../../src/sync/syncSelectors';
import { MessageCard } from '../components/MessageCard';
import { PillButton } from '../components/PillButton';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';
import { SYNC_STATUS_ICONS } from '../styles/syncStatusIcons';
import { textStyles } from '../styles/textStyles';

export function AccountScreen({
  navigation,
}: WatchScreenProps<'Account'>): ReactElement {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectSyncSummary);
  const email = useAppSelector(selectAccountEmail);
  const isSyncAvailable = useWatchServices().loadFirebase !== null;
  const { title, details, canRetry } = describeSyncStatus(
    summary,
    isSyncAvailable,
  );
  const { account, common, watch } = strings;
  const hasAccount = summary.accountStatus !== 'signedOut';
  const canSignIn = isSyncAvailable && !hasAccount;
  const openSignIn = () => navigation.navigate('SignIn');

  const signInAction = { label: account.signIn, onPress: openSignIn };
  const signOutAction = {
    label: account.signOut,
    variant: 'neutral',
    onPress: () => navigation.navigate('SignOut'),
  } as const;
  const signedOutAction = canSignIn ? signInAction : undefined;

  return (
    <WatchScreen>
      <MessageCard
        icon={SYNC_STATUS_ICONS[summary.status]}
        tone={summary.status === 'error' ? 'danger' : 'accent'}
        title={title}
        message={details.join('\n')}
        action={hasAccount ? signOutAction : signedOutAction}
      >
        {canSignIn && (
          <Text style={textStyles.caption}>{watch.createAccountHint}</Text>
        )}
        {canRetry && (
          <PillButton
            label={common.retry}
            onPress={() => dispatch(retrySync())}
            style={styles.button}
          />
        )}
        {isSyncAvailable && summary.accountStatus === 'expired' && (
          <PillButton
            label={account.signInAgain}
            onPress={openSignIn}
            style={styles.button}
          />
        )}
        {email !== null && (
          <Text numberOfLines={2} style={[textStyles.caption, styles.email]}>
            {email}
          </Text>
        )}
      </MessageCard>
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', marginVertical: 2 },
  email: { maxWidth: '100%', color: watchColors.text },
});
