import { useCallback } from 'react';
import { useAppStore } from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { selectSearchProvider } from '../../../../../src/settings/settingsSelectors';
import { classifyInput } from '../../../../../src/url/classifyInput';
import { useTextEntry } from './useTextEntry';

type OpenAddressEntry = (
  onUrl: (url: string) => void,
  initialText?: string,
) => void;

/** Returns the function that asks for an address or a search and passes on its URL. */
export function useAddressEntry(): OpenAddressEntry {
  const openTextEntry = useTextEntry();
  const store = useAppStore();

  return useCallback(
    (onUrl, initialText) => {
      function classifyText(text: string) {
        const { queryTemplate } = selectSearchProvider(store.getState());
        return classifyInput(text, queryTemplate);
      }

      openTextEntry({
        kind: 'address',
        label: strings.watch.searchOrAddress,
        initialText,
        validate(text) {
          const input = classifyText(text);
          if ('url' in input) {
            return null;
          }
          const { invalid, unsupportedScheme } = strings.common.inputErrors;
          return input.kind === 'unsupportedScheme'
            ? unsupportedScheme
            : invalid;
        },
        onSubmit(text) {
          const input = classifyText(text);
          if ('url' in input) {
            onUrl(input.url);
          }
        },
      });
    },
    [openTextEntry, store],
  );
}
