import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../../../../src/components/shared/Icon';
import { strings } from '../../../../../../src/localization/strings';
import { getFallbackSearchUrl } from '../../../../../../src/page/session/getFallbackSearchUrl';
import { watchColors } from '../../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../../src/styles/sizes';
import { DEFAULT_SEARCH_PROVIDER } from '../../../../../../src/url/searchProviders';
import { getDisplayHost } from '../../../../../../src/url/webUrl';
import { useScreenShape } from '../../../hooks/useScreenShape';
import { textStyles } from '../../../styles/textStyles';
import { PillButton } from '../../PillButton';
import { useAddressBarHeight } from '../useAddressBarHeight';
import { usePageContext } from './PageContext';

/** `requestedUrl` still holds the query when a provider redirects to its own notice. */
export function JavaScriptNotice({
  requestedUrl,
}: {
  requestedUrl: string;
}): ReactElement {
  const { page, openLink } = usePageContext();
  // Centres the notice on the screen.
  const minHeight = useScreenShape().height - 2 * useAddressBarHeight();
  const searchUrl =
    getFallbackSearchUrl(page.url) ?? getFallbackSearchUrl(requestedUrl);
  return (
    <View style={[styles.notice, { minHeight }]}>
      <Icon name="script-text-outline" size={24} color={watchColors.accent} />
      <Text role="heading" style={textStyles.title}>
        {strings.browser.needsJavaScript}
      </Text>
      {searchUrl === null ? (
        <Text style={textStyles.caption}>
          {strings.browser.needsJavaScriptHint}
        </Text>
      ) : (
        <PillButton
          label={strings.browser.searchWith(DEFAULT_SEARCH_PROVIDER.name)}
          onPress={() => openLink(searchUrl)}
        />
      )}
    </View>
  );
}

export function PageFooter(): ReactElement {
  const {
    page: { isTruncated, refresh },
    openLink,
  } = usePageContext();
  return (
    <View style={styles.footer}>
      {isTruncated && (
        <Text style={[textStyles.caption, styles.warning]}>
          {strings.browser.truncated}
        </Text>
      )}
      {refresh && (
        <PillButton
          variant="neutral"
          label={strings.browser.continueTo(getDisplayHost(refresh.url))}
          onPress={() => openLink(refresh.url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.xs, paddingTop: spacing.xs },
  warning: {
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: watchColors.warningContainer,
    color: watchColors.onWarningContainer,
  },
});
