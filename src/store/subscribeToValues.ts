import type { Unsubscribe } from '../services/Services';
import type { AppStore, RootState } from './createStore';

/** Calls `onChange` whenever one of the selected values changes identity. */
export function subscribeToValues(
  store: AppStore,
  selectValues: (state: RootState) => unknown[],
  onChange: () => void,
): Unsubscribe {
  let values = selectValues(store.getState());
  return store.subscribe(() => {
    const previousValues = values;
    values = selectValues(store.getState());
    if (values.some((value, index) => value !== previousValues[index])) {
      onChange();
    }
  });
}
