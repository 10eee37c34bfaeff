import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { writeBookmarks } from '../../../../src/bookmarks/bookmarkThunks';
import { writeHistory } from '../../../../src/history/historyThunks';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { updateProgress } from '../../../../src/sync/syncSlice';
import { findButton } from './renderWatchApp';

const TRANSITION_TIMEOUT_MS = 300;

/** A `seedStore` option that stores the given records. */
export function createSeed({
  bookmarks = [],
  history = [],
  settings = {},
  syncProgress = {},
}) {
  return async ({ dispatch }) => {
    dispatch(updateProgress(syncProgress));
    await dispatch(writeBookmarks(bookmarks));
    await dispatch(writeHistory(history));
    await dispatch(updateSettings(settings));
  };
}

/** Requires Jest's fake timers, as do the actions that follow. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then completes the writes and the transition that it starts. */
export async function performAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime(TRANSITION_TIMEOUT_MS);
}

export async function pressButton(name) {
  const button = await findButton(name);
  await performAction(() => fireEvent.press(button));
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
}

export async function swipeRow(rowId, translationX = -100) {
  await performAction(() =>
    fireGestureHandler(getByGestureTestId(`row-swipe-${rowId}`), [
      { translationX },
    ]),
  );
}

export async function runScreenReaderAction(rowName, actionName) {
  const row = await findButton(rowName);
  await performAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function getPageRequestUrls(http) {
  return http.requests
    .filter(request => request.withCookies)
    .map(({ url }) => url);
}
