import { useRef, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { Icon } from '../../../../src/components/shared/Icon';
import { useChooseSetting } from '../../../../src/hooks/useChooseSetting';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSearchProvider } from '../../../../src/settings/settingsSelectors';
import { spacing } from '../../../../src/styles/sizes';
import { usePalette } from '../../../../src/styles/theme';
import {
  SEARCH_PROVIDERS,
  type SearchProvider,
} from '../../../../src/url/searchProviders';
import { getDisplayHost } from '../../../../src/url/webUrl';
import { AppText } from '../components/AppText';
import { RowGroup } from '../components/Card';
import { PressableArea } from '../components/PressableArea';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';

/** Of the selected row when the screen opens, as a fraction of the window's height. */
const SELECTED_ROW_POSITION = 0.35;

export function SearchProviderScreen(): ReactElement {
  const chooseSetting = useChooseSetting();
  const selectedProvider = useAppSelector(selectSearchProvider);
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRowRef = useRef<View>(null);
  const text = strings.phone.providers;

  function scrollToSelectedRow(): void {
    if (contentRef.current !== null) {
      selectedRowRef.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - windowHeight * SELECTED_ROW_POSITION),
          animated: false,
        }),
      );
    }
  }

  function renderRow(provider: SearchProvider): ReactElement {
    return (
      <ProviderRow
        key={provider.id}
        ref={provider === selectedProvider ? selectedRowRef : undefined}
        provider={provider}
        isSelected={provider === selectedProvider}
        onSelect={() => chooseSetting({ searchProviderId: provider.id })}
      />
    );
  }

  return (
    <Screen title={strings.common.searchWith}>
      <ScrollContent
        ref={scrollViewRef}
        onContentSizeChange={scrollToSelectedRow}
      >
        <View
          ref={contentRef}
          collapsable={false}
          role="radiogroup"
          aria-label={strings.common.searchWith}
          style={styles.groups}
        >
          <RowGroup title={text.everyWatch}>
            {SEARCH_PROVIDERS.filter(provider => !provider.needsJavaScript).map(
              renderRow,
            )}
          </RowGroup>
          <RowGroup
            title={text.needJavaScript}
            description={text.javaScriptNote}
          >
            {SEARCH_PROVIDERS.filter(provider => provider.needsJavaScript).map(
              renderRow,
            )}
          </RowGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}

interface ProviderRowProps {
  ref?: Ref<View>;
  provider: SearchProvider;
  isSelected: boolean;
  onSelect(): void;
}

function ProviderRow({
  ref,
  provider,
  isSelected,
  onSelect,
}: ProviderRowProps): ReactElement {
  const colors = usePalette();
  return (
    <PressableArea
      ref={ref}
      role="radio"
      aria-label={provider.name}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? colors.accent : colors.secondaryText}
      />
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isSelected ? 'accent' : 'text'}>
          {provider.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {getDisplayHost(provider.queryTemplate)}
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
