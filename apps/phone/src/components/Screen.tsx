import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseScreen } from '../../../../src/hooks/useCloseScreen';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { retryFailedWrite } from '../../../../src/store/createStore';
import { selectHasWriteFailed } from '../../../../src/store/storageSlice';
import { spacing } from '../../../../src/styles/sizes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { AlertBanner } from './AlertBanner';

/** Keeps rows readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

interface ScreenProps {
  title: string;
  /** Replaces the back button with the drawer's button. */
  onOpenDrawer?(): void;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** Content applies the bottom inset itself, so that it scrolls behind the home bar. */
export function Screen({
  title,
  onOpenDrawer,
  headerAction,
  children,
}: ScreenProps): ReactElement {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.column}>
        <View style={styles.header}>
          {onOpenDrawer ? (
            <IconButton
              icon="menu"
              label={strings.phone.drawer.open}
              onPress={onOpenDrawer}
            />
          ) : (
            <IconButton
              icon="arrow-left"
              label={strings.common.back}
              onPress={closeScreen}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            color="accent"
            style={styles.title}
          >
            {title}
          </AppText>
          {headerAction}
        </View>
        <WriteFailureNotice />
        {children}
      </View>
    </View>
  );
}

function WriteFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AlertBanner
        severity="error"
        icon="content-save-alert-outline"
        message={strings.common.writeFailed}
        action={{
          label: strings.common.retry,
          onPress: () => dispatch(retryFailedWrite()),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  title: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
