import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../__tests__/support/createTestServices';
import {
  addBookmark,
  toggleFavorite,
} from '../../../../src/bookmarks/bookmarkThunks';
import { selectBookmarksByUrl } from '../../../../src/bookmarks/bookmarkSelectors';
import { writeHistory } from '../../../../src/history/historyThunks';
import type { PhoneServices } from '../../../../src/services/Services';
import {
  createStore,
  retryFailedWrite,
  type AppStore,
} from '../../../../src/store/createStore';
import {
  createPageFields,
  type PageLink,
} from '../../../../src/store/recordFields';
import { App } from '../../App';

export interface RenderOptions {
  bookmarks?: (PageLink & { isFavorite?: boolean })[];
  history?: (PageLink & { visitedAt?: number })[];
  services?: Partial<PhoneServices>;
  /** Dispatches to a store whose state the app then loads from storage. */
  seedStore?(store: AppStore): unknown;
}

export const TIDES = { url: 'https://tides.example/', title: 'Tide times' };
export const NEWS = { url: 'https://news.example/', title: 'Morning news' };
export const RECIPES = {
  url: 'https://recipes.example/',
  title: 'Crème brûlée',
};

export function createPhoneServices() {
  return {
    ...createTestServices(),
    files: { pickFile: jest.fn(), saveHtmlFile: jest.fn() },
    openInBrowser: jest.fn(async () => {}),
  };
}

/** Renders the whole phone app on fakes, and resolves once it has started. */
export async function renderPhoneApp(options: RenderOptions = {}) {
  const fakes = createPhoneServices();
  const services = { ...fakes, ...options.services };
  await seedStorage(await createStore(services), options);

  render(<App services={services} />);
  await act(async () => {});
  return {
    ...fakes,
    /** The state that a restart would load. */
    readStoredState: async () => (await createStore(services)).getState(),
  };
}

async function seedStorage(
  store: AppStore,
  { bookmarks = [], history = [], seedStore }: RenderOptions,
) {
  for (const page of bookmarks) {
    await store.dispatch(addBookmark(page));
    if (page.isFavorite) {
      const { id } = selectBookmarksByUrl(store.getState()).get(page.url)!;
      await store.dispatch(toggleFavorite(id));
    }
  }
  const entries = history.map(({ visitedAt, ...page }, index) => ({
    ...createPageFields(page)!,
    id: `visit-${index}`,
    visitedAt: visitedAt ?? Date.now() - index,
    updatedAt: Date.now(),
  }));
  await store.dispatch(writeHistory(entries));
  await seedStore?.(store);
  await store.dispatch(retryFailedWrite());
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element: ReturnType<typeof getButton>) {
  // Does not await the handler, which may wait for a fake timer.
  await act(async () => {
    fireEvent.press(element);
  });
}

export function pressButton(name: string | RegExp) {
  return pressElement(getButton(name));
}

export async function enterText(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function openSection(name: string) {
  await pressButton('Open menu');
  await pressElement(screen.getByRole('tab', { name }));
}

export async function confirmDialog(label: string) {
  // The dialog renders after the screen, whose own button may have this label.
  await pressElement(screen.getAllByRole('button', { name: label }).at(-1)!);
}

export async function performRowAction(title: string, actionName: string) {
  const row = getButton(new RegExp(`^${title},`));
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
