import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../src/components/shared/Icon';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSearchProvider } from '../../../../src/settings/settingsSelectors';
import { updateSettings } from '../../../../src/settings/updateSettings';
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
import type { PhoneScreenProps } from '../navigation/routes';

export function SearchProviderScreen({
  navigation,
}: PhoneScreenProps<'SearchProvider'>): ReactElement {
  const dispatch = useAppDispatch();
  const selectedProvider = useAppSelector(selectSearchProvider);
  const text = strings.phone.providers;

  function renderRow(provider: SearchProvider): ReactElement {
    return (
      <ProviderRow
        key={provider.id}
        provider={provider}
        isSelected={provider === selectedProvider}
        onSelect={() => {
          dispatch(updateSettings({ searchProviderId: provider.id }));
          navigation.goBack();
        }}
      />
    );
  }

  return (
    <Screen title={strings.common.searchWith}>
      <ScrollContent role="radiogroup" aria-label={strings.common.searchWith}>
        <RowGroup title={text.everyWatch}>
          {SEARCH_PROVIDERS.filter(provider => !provider.needsJavaScript).map(
            renderRow,
          )}
        </RowGroup>
        <RowGroup title={text.needJavaScript} description={text.javaScriptNote}>
          {SEARCH_PROVIDERS.filter(provider => provider.needsJavaScript).map(
            renderRow,
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

interface ProviderRowProps {
  provider: SearchProvider;
  isSelected: boolean;
  onSelect(): void;
}

function ProviderRow({
  provider,
  isSelected,
  onSelect,
}: ProviderRowProps): ReactElement {
  const colors = usePalette();
  return (
    <PressableArea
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
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
