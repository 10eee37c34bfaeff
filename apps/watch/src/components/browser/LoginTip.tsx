import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchTarget } from '../../../../../src/components/shared/TouchTarget';
import { useAppDispatch, useAppStore } from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import {
  dismissLoginTip,
  selectHasSeenLoginTip,
} from '../../../../../src/store/deviceSlice';
import { watchColors } from '../../../../../src/styles/colors';
import { spacing } from '../../../../../src/styles/sizes';
import { textStyles } from '../../styles/textStyles';

/** Shows on its first mount on this device, until it is tapped or unmounted. */
export function LoginTip(): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isVisible, setIsVisible] = useState(
    () => !selectHasSeenLoginTip(store.getState()),
  );
  const { message, dismiss } = strings.browser.loginTip;

  useEffect(() => {
    if (isVisible) {
      dispatch(dismissLoginTip());
    }
  }, [dispatch, isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={styles.panel}>
      <TouchTarget
        aria-label={`${message} ${dismiss}`}
        onPress={() => setIsVisible(false)}
        style={styles.content}
      >
        <Text style={[textStyles.caption, styles.message]}>{message}</Text>
        <Text style={[textStyles.title, styles.action]}>{dismiss}</Text>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: watchColors.accentContainer,
  },
  content: {
    gap: 3,
    paddingTop: 7,
    paddingBottom: spacing.md,
    paddingHorizontal: '22%',
  },
  message: { color: watchColors.text },
  action: { color: watchColors.accent },
});
