import { strings } from '../../../../../src/localization/strings';
import { classifyInput } from '../../../../../src/url/classifyInput';

/** The URL that `text` names, or the message for the user when it names none. */
export function parseAddress(
  text: string,
): { url: string; error: null } | { url: null; error: string } {
  const input = classifyInput(text, '{q}');
  switch (input.kind) {
    case 'url':
      return { url: input.url, error: null };
    case 'empty':
      return { url: null, error: strings.phone.editor.addressRequired };
    case 'search':
      return { url: null, error: strings.phone.editor.notAnAddress };
    default:
      return { url: null, error: strings.common.inputErrors[input.kind] };
  }
}
