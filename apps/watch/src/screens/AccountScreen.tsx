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
import { ButtonPair } from '../components/ButtonPair';
import { MessageCard } from '../components/MessageCard';
import { RoundButton } from '../components/RoundButton';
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
  const openSignIn = () => navigation.navigate('SignIn');
  const openSignOut = () => navigation.navigate('SignOut');
  const textProps = { title, message: details.join('\n') };
  const iconProps = {
    icon: SYNC_STATUS_ICONS[summary.status],
    tone: summary.status === 'error' ? 'danger' : 'accent',
  } as const;
  const emailText = (
    <Text numberOfLines={1} style={[textStyles.caption, styles.email]}>
      {email}
    </Text>
  );
  const signOutButton = (
    <RoundButton icon="logout" label={account.signOut} onPress={openSignOut} />
  );

  // A state with two buttons omits the icon, so that both fit a 192 dp circle.
  function renderCard(): ReactElement {
    if (summary.accountStatus === 'signedOut') {
      return isSyncAvailable ? (
        <MessageCard
          {...iconProps}
          {...textProps}
          action={{ label: account.signIn, onPress: openSignIn }}
        >
          <Text style={textStyles.caption}>{watch.createAccountHint}</Text>
        </MessageCard>
      ) : (
        <MessageCard {...iconProps} {...textProps} />
      );
    }
    if (isSyncAvailable && summary.accountStatus === 'expired') {
      return (
        <MessageCard {...textProps}>
          <ButtonPair>
            {signOutButton}
            <RoundButton
              icon="login"
              label={account.signIn}
              variant="primary"
              onPress={openSignIn}
            />
          </ButtonPair>
        </MessageCard>
      );
    }
    if (canRetry) {
      return (
        <MessageCard {...textProps}>
          {emailText}
          <ButtonPair>
            {signOutButton}
            <RoundButton
              icon="refresh"
              label={common.retry}
              variant="primary"
              onPress={() => dispatch(retrySync())}
            />
          </ButtonPair>
        </MessageCard>
      );
    }
    return (
      <MessageCard
        {...iconProps}
        {...textProps}
        action={{
          label: account.signOut,
          variant: 'neutral',
          onPress: openSignOut,
        }}
      >
        {emailText}
      </MessageCard>
    );
  }

  return <WatchScreen>{renderCard()}</WatchScreen>;
}

const styles = StyleSheet.create({
  email: { maxWidth: '100%', color: watchColors.text },
});
