import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAppSelector } from '../../../../../src/hooks/useStore';
import { selectBookmarksByUrl } from '../../../../../src/bookmarks/bookmarkSelectors';
import { strings } from '../../../../../src/localization/strings';
import { watchColors } from '../../../../../src/styles/colors';
import {
  MIN_TOUCH_SIZE,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../../../src/styles/sizes';
import { useScreenShape } from '../../hooks/useScreenShape';
import { EDGE_BUTTON_MARGIN, EdgeButton } from '../EdgeButton';
import { RoundButton } from '../RoundButton';
import { ScrollColumn } from '../ScrollColumn';
import { AddressBar } from './AddressBar';
import { useAddressBarHeight } from './useAddressBarHeight';
import type { Browser } from './useBrowser';

const COMPACT_SIZES = { diameter: 38, closeHeight: 34 };
const REGULAR_SIZES = { diameter: MIN_TOUCH_SIZE, closeHeight: 40 };

interface ActionSheetProps {
  browser: Browser;
  onEditAddress(): void;
  onAddBookmark(): void;
  onCloseBrowser(): void;
  onDismiss(): void;
}

export function ActionSheet({
  browser,
  onEditAddress,
  onAddBookmark,
  onCloseBrowser,
  onDismiss,
}: ActionSheetProps): ReactElement {
  const { isCompact, isRound } = useScreenShape();
  const { diameter, closeHeight } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const paddingTop = useAddressBarHeight();
  const { url, shownPage, isReaderOpen } = browser;
  const isBookmarked = useAppSelector(state =>
    selectBookmarksByUrl(state).has(url),
  );

  function getButtonProps(action: () => void) {
    return {
      diameter,
      onPress() {
        onDismiss();
        action();
      },
    };
  }

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.sheet]}
    >
      <ScrollColumn>
        <AddressBar
          variant="sheet"
          url={url}
          isCommitted={shownPage !== null}
          onPress={onEditAddress}
        />
        <View
          style={[
            styles.rows,
            {
              marginTop: paddingTop,
              marginBottom: closeHeight + EDGE_BUTTON_MARGIN - MIN_TOUCH_SIZE,
            },
          ]}
        >
          <View style={styles.row}>
            <RoundButton
              icon="arrow-left"
              label={strings.browser.previous}
              isDisabled={!browser.canGoBack}
              {...getButtonProps(browser.goBack)}
            />
            <RoundButton
              icon="refresh"
              label={strings.browser.reload}
              isDisabled={!browser.canReload}
              {...getButtonProps(browser.reload)}
            />
            <RoundButton
              icon="arrow-right"
              label={strings.browser.next}
              isDisabled={!browser.canGoForward}
              {...getButtonProps(browser.goForward)}
            />
          </View>
          <View style={[styles.row, isRound && styles.roundLowerRow]}>
            {shownPage?.hasArticle && (
              <RoundButton
                icon="text-box-outline"
                label={
                  isReaderOpen
                    ? strings.browser.fullPage
                    : strings.browser.readerMode
                }
                variant={isReaderOpen ? 'primary' : 'neutral'}
                {...getButtonProps(() => browser.setReaderOpen(!isReaderOpen))}
              />
            )}
            <RoundButton
              icon={isBookmarked ? 'bookmark-check' : 'bookmark-plus-outline'}
              label={strings.common.addBookmark}
              isDisabled={shownPage === null}
              {...getButtonProps(onAddBookmark)}
            />
          </View>
        </View>
        <EdgeButton
          label={strings.common.close}
          variant="dangerContainer"
          height={closeHeight}
          onPress={onCloseBrowser}
        />
      </ScrollColumn>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: watchColors.background },
  // Above the Close button, whose touch target extends under the last labels.
  rows: { flexGrow: 1, justifyContent: 'space-evenly', zIndex: 1 },
  // Wraps enlarged labels before they reach the curve.
  roundLowerRow: { paddingHorizontal: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs + 2,
  },
});
