import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Credentials } from '../../../../src/account/accountThunks';
import {
  validateEmail,
  validatePassword,
} from '../../../../src/account/validateCredentials';
import { strings } from '../../../../src/localization/strings';
import { watchColors } from '../../../../src/styles/colors';
import { spacing } from '../../../../src/styles/sizes';
import { useScreenShape } from '../hooks/useScreenShape';
import { textStyles } from '../styles/textStyles';
import { EdgeButton } from './EdgeButton';
import { useTextEntry } from './keyboard/useTextEntry';
import { ListRow } from './ListRow';
import { ScrollColumn } from './ScrollColumn';

interface SignInFormProps {
  credentials: Credentials;
  onChange(credentials: Credentials): void;
  onSubmit(): void;
}

export function SignInForm({
  credentials: { email, password },
  onChange,
  onSubmit,
}: SignInFormProps): ReactElement {
  const enterText = useTextEntry();
  const { isCompact } = useScreenShape();
  const { account, watch } = strings;

  function enterEmail(): void {
    enterText({
      kind: 'email',
      label: account.email,
      initialText: email,
      validate: validateEmail,
      onSubmit: text => onChange({ email: text.trim(), password }),
    });
  }

  function enterPassword(): void {
    enterText({
      kind: 'password',
      label: account.password,
      validate: validatePassword,
      onSubmit: text => onChange({ email, password: text }),
    });
  }

  return (
    <ScrollColumn>
      <View style={styles.fields}>
        <Text role="heading" style={[textStyles.title, styles.title]}>
          {account.title}
        </Text>
        <ListRow
          icon="email-outline"
          title={account.email}
          detail={email || watch.tapToEnter}
          onPress={enterEmail}
        />
        <ListRow
          icon="lock-outline"
          title={account.password}
          detail={password ? watch.maskedPassword : watch.tapToEnter}
          aria-label={`${account.password}, ${password ? watch.entered : watch.tapToEnter}`}
          onPress={enterPassword}
        />
      </View>
      <EdgeButton
        label={account.signIn}
        height={isCompact ? 38 : undefined}
        isDisabled={email === '' || password === ''}
        onPress={onSubmit}
      />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { marginBottom: 2, color: watchColors.accent },
});
