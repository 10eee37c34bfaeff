import type { ReactElement } from 'react';
import { useChooseSetting } from '../../../../src/hooks/useChooseSetting';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { useWatchServices } from '../../../../src/services/ServicesContext';
import { selectSearchProvider } from '../../../../src/settings/settingsSelectors';
import {
  SEARCH_PROVIDERS,
  type SearchProvider,
} from '../../../../src/url/searchProviders';
import { MenuList } from '../components/MenuList';
import { RadioRow } from '../components/RadioRow';
import { SectionHeader } from '../components/SectionHeader';
import { WatchScreen } from '../components/WatchScreen';

/** Larger text breaks the longest one-word name across two lines. */
const MAX_NAME_FONT_SCALE = 1.2;

export function SearchProviderScreen(): ReactElement {
  const selectedId = useAppSelector(selectSearchProvider).id;
  const canRunJavaScript = useWatchServices().WebView !== null;
  const chooseSetting = useChooseSetting();

  function renderProvider({ id, name }: SearchProvider): ReactElement {
    return (
      <RadioRow
        key={id}
        title={name}
        maxTitleFontScale={MAX_NAME_FONT_SCALE}
        isSelected={id === selectedId}
        onPress={() => chooseSetting({ searchProviderId: id })}
      />
    );
  }

  const rows = canRunJavaScript
    ? SEARCH_PROVIDERS.map(renderProvider)
    : [
        ...SEARCH_PROVIDERS.filter(provider => !provider.needsJavaScript).map(
          renderProvider,
        ),
        <SectionHeader
          key="needsJavaScript"
          title={strings.watch.unsupportedProviders}
          message={strings.watch.unsupportedProvidersMessage}
        />,
        ...SEARCH_PROVIDERS.filter(provider => provider.needsJavaScript).map(
          renderProvider,
        ),
      ];

  return (
    <WatchScreen>
      <MenuList
        title={strings.common.searchWith}
        rows={rows}
        initialKey={selectedId}
      />
    </WatchScreen>
  );
}
