import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import { strings } from '../../../../src/localization/strings';
import { radii, spacing } from '../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../src/styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { AlertBanner } from './AlertBanner';

export interface ConfirmRequest {
  title: string;
  message: string;
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

type RequestConfirmation = (request: ConfirmRequest) => void;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns the function that asks before a destructive action. */
export function useRequestConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmDialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  return (
    <ConfirmContext value={setRequest}>
      {children}
      {request && (
        <ConfirmDialog request={request} onClose={() => setRequest(null)} />
      )}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  request,
  onClose,
}: {
  request: ConfirmRequest;
  onClose(): void;
}): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={request.title}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.text}>
            <AppText role="heading" variant="heading">
              {request.title}
            </AppText>
            <AppText color="secondaryText">{request.message}</AppText>
            {request.warning && (
              <AlertBanner
                severity="warning"
                icon="alert-outline"
                message={request.warning}
              />
            )}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="plain"
              label={request.cancelLabel ?? strings.common.cancel}
              onPress={onClose}
            />
            <Button
              variant="filledDanger"
              label={request.confirmLabel}
              onPress={() => {
                onClose();
                request.onConfirm();
              }}
            />
          </View>
        </View>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={styles.backdrop}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    backdrop: StyleSheet.absoluteFill,
    dialog: {
      zIndex: 1,
      width: '100%',
      maxWidth: 360,
      maxHeight: '85%',
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radii.dialog,
      backgroundColor: colors.card,
    },
    text: { gap: spacing.sm },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      justifyContent: 'flex-end',
      gap: spacing.sm,
    },
  }),
);
