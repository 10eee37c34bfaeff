import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchTarget } from '../../../../../src/components/shared/TouchTarget';
import { Icon } from '../../../../../src/components/shared/Icon';
import { strings } from '../../../../../src/localization/strings';
import { elideHost } from '../../../../../src/page/session/elideHost';
import { watchColors } from '../../../../../src/styles/colors';
import { spacing } from '../../../../../src/styles/sizes';
import { getDisplayHost } from '../../../../../src/url/webUrl';
import { useScreenShape } from '../../hooks/useScreenShape';
import { textStyles } from '../../styles/textStyles';
import { useAddressBarHeight } from './useAddressBarHeight';

/** From the top of the screen to the middle of the host's line, in dp. */
const TEXT_CENTER_Y = 22;
const ICON_SIZE = 12;
const ICON_GAP = 3;
const AVERAGE_CHARACTER_WIDTH = 6.8;

interface AddressBarProps {
  url: string;
  /** Whether the page at `url` has loaded. Until then, no lock vouches for it. */
  isCommitted: boolean;
  /** On the sheet, the bar has no fill and edits the address. */
  variant: 'page' | 'sheet';
  onPress(): void;
}

/** Its touch target extends below the visible bar, over the start of the content. */
export function AddressBar({
  url,
  isCommitted,
  variant,
  onPress,
}: AddressBarProps): ReactElement {
  const { width, isRound } = useScreenShape();
  const height = useAddressBarHeight();
  const lineWidth = isRound
    ? 2 * Math.sqrt(TEXT_CENTER_Y * (width - TEXT_CENTER_Y))
    : width - 2 * spacing.md;
  const textWidth = lineWidth - ICON_SIZE - ICON_GAP;
  const host = getDisplayHost(url);
  const isSecure = url.startsWith('https:');
  const { pageActions, editAddress, notSecure } = strings.browser;
  const description = isSecure ? host : `${notSecure}, ${host}`;
  const secureColor =
    variant === 'page' ? watchColors.text : watchColors.accent;
  const color = isSecure ? secureColor : watchColors.onWarningContainer;

  return (
    <TouchTarget
      aria-label={
        variant === 'page' ? pageActions(description) : editAddress(description)
      }
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.bar,
          { height },
          variant === 'page' &&
            (isSecure ? styles.secureBar : styles.insecureBar),
        ]}
      >
        <View style={styles.line}>
          {isSecure && isCommitted && (
            <Icon name="lock" size={ICON_SIZE} color={color} />
          )}
          {!isSecure && <Icon name="alert" size={ICON_SIZE} color={color} />}
          <Text
            numberOfLines={1}
            ellipsizeMode="head"
            allowFontScaling={false}
            style={[textStyles.caption, { color, maxWidth: textWidth }]}
          >
            {elideHost(host, Math.floor(textWidth / AVERAGE_CHARACTER_WIDTH))}
          </Text>
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 5 },
  secureBar: { backgroundColor: watchColors.card },
  insecureBar: { backgroundColor: watchColors.warningContainer },
  line: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
});
