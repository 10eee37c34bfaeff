import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookmarkActions } from '../../../../src/hooks/useBookmarkActions';
import { strings } from '../../../../src/localization/strings';
import { getSearchQuery } from '../../../../src/url/getSearchQuery';
import { normalizeUrl } from '../../../../src/url/webUrl';
import { ActionSheet } from '../components/browser/ActionSheet';
import { AddressBar } from '../components/browser/AddressBar';
import { BrowserContent } from '../components/browser/BrowserContent';
import { useBrowser } from '../components/browser/useBrowser';
import { useSessionCleanup } from '../components/browser/useSessionCleanup';
import { useAddressEntry } from '../components/keyboard/useAddressEntry';
import { MessageCard } from '../components/MessageCard';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';

type BrowserScreenProps = WatchScreenProps<'Browser'>;

/** Only http and https URLs reach a renderer, whatever the origin of the route's `url`. */
export function BrowserScreen({
  navigation,
  route,
}: BrowserScreenProps): ReactElement {
  const url = normalizeUrl(route.params.url);
  if (url === null) {
    return (
      <WatchScreen>
        <MessageCard
          icon="web-remove"
          title={strings.common.inputErrors.invalid}
          action={{ label: strings.common.close, onPress: navigation.goBack }}
        />
      </WatchScreen>
    );
  }
  return (
    <BrowserSession navigation={navigation} route={route} routeUrl={url} />
  );
}

function BrowserSession({
  navigation,
  route,
  routeUrl,
}: BrowserScreenProps & { routeUrl: string }): ReactElement {
  const { bookmarkPage } = useBookmarkActions();
  const openAddressEntry = useAddressEntry();
  const browser = useBrowser(routeUrl);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useSessionCleanup({ navigation, route }, browser.rendererRef);

  function openUrl(url: string): void {
    setIsSheetOpen(false);
    browser.loadUrl(url);
  }

  // Compared by identity, because a second complication tap repeats the same URL.
  const loadedParamsRef = useRef(route.params);
  const openRouteUrl = useEffectEvent(() => openUrl(routeUrl));
  useEffect(() => {
    if (route.params !== loadedParamsRef.current) {
      loadedParamsRef.current = route.params;
      openRouteUrl();
    }
  }, [route.params]);

  function closeBrowser(): void {
    // A second tap during the closing transition must not pop another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function goBack(): void {
    if (isSheetOpen) {
      setIsSheetOpen(false);
    } else if (browser.canGoBack) {
      browser.goBack();
    } else {
      closeBrowser();
    }
  }

  return (
    <WatchScreen
      onBack={goBack}
      onSwipeLeft={
        browser.canGoForward && !isSheetOpen ? browser.goForward : undefined
      }
    >
      <View collapsable={false} aria-hidden={isSheetOpen} style={styles.page}>
        <BrowserContent
          browser={browser}
          initialUrl={routeUrl}
          isActive={!isSheetOpen}
          onBack={goBack}
        />
        <AddressBar
          variant="page"
          url={browser.url}
          isCommitted={browser.shownPage !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <ActionSheet
          browser={browser}
          onEditAddress={() =>
            openAddressEntry(
              openUrl,
              getSearchQuery(browser.url) ?? browser.url,
            )
          }
          onAddBookmark={() =>
            browser.shownPage && bookmarkPage(browser.shownPage)
          }
          onCloseBrowser={closeBrowser}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </WatchScreen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
