import domains from '../../keyboards/domains.json';
import offensiveWords from '../../keyboards/offensiveWords.json';
import {
  buildSiteIndex,
  wordIndexTask,
} from '../../src/keyboard/completionIndex';
import { getCompletions } from '../../src/keyboard/getCompletions';
import { createIncrementalTask } from '../../src/keyboard/incrementalTask';
import { classifyInput, createSearchUrl } from '../../src/url/classifyInput';
import { DEFAULT_SEARCH_PROVIDER } from '../../src/url/searchProviders';

const DAY_MS = 86_400_000;
const { queryTemplate } = DEFAULT_SEARCH_PROVIDER;
const wordIndex = wordIndexTask.runToCompletion();

function completeText(text, { bookmarkUrls = [], history = [] } = {}) {
  const bookmarks = bookmarkUrls.map(url => ({ url }));
  const siteIndex = createIncrementalTask(
    buildSiteIndex({ bookmarks, history }),
  ).runToCompletion();
  return getCompletions(text, { siteIndex, wordIndex });
}

const getLabels = (text, sources?) =>
  completeText(text, sources).map(({ label }) => label);
const createVisit = (url, ageInDays = 0) => ({
  url,
  visitedAt: -ageInDays * DAY_MS,
});

describe('order', () => {
  it('is bookmarks, history, then bundled domains', () => {
    const sources = {
      bookmarkUrls: ['https://wind.example/'],
      history: [createVisit('https://wine.example/red')],
    };
    expect(getLabels('wi', sources)).toEqual([
      'wind.example',
      'wine.example',
      'wikipedia.org',
    ]);
  });

  it('puts words after domains', () => {
    expect(getLabels('weath')).toEqual([
      'weather.com',
      'weather.gov',
      'weather',
    ]);
  });

  it.each([
    ['a frequent host before a newer one', 1, 'zb.example'],
    ['a recent host before one that was frequent long ago', 60, 'za.example'],
  ])('puts %s', (_, ageInDays, expected) => {
    const history = [
      createVisit('https://za.example/'),
      createVisit('https://zb.example/1', ageInDays),
      createVisit('https://zb.example/2', ageInDays),
    ];
    expect(getLabels('z', { history })[0]).toBe(expected);
  });

  it('lists a host from several sources once', () => {
    const url = 'https://www.youtube.com/';
    expect(
      getLabels('youtu', { bookmarkUrls: [url], history: [createVisit(url)] }),
    ).toEqual(['youtube.com']);
  });
});

describe('sites', () => {
  it.each([
    ['https://tides.example/today', 'Tid', 'tides.example'],
    ['https://www.tides.example/', 'tid', 'www.tides.example'],
    ['https://www.tides.example/', 'www.tid', 'www.tides.example'],
    ['http://tides.example:8080/', 'tid', 'http://tides.example:8080'],
    ['http://tides.example/', 'https://tid', 'https://tides.example'],
    ['https://tides.example/Bay', 'tides.example', 'tides.example/Bay'],
  ])('with the bookmark %s, completes %s to %s', (url, text, expected) => {
    expect(completeText(text, { bookmarkUrls: [url] })[0].text).toBe(expected);
  });

  it("offers a bookmark's path only after its host", () => {
    expect(
      getLabels('tides.', { bookmarkUrls: ['https://tides.example/bay'] }),
    ).toEqual(['tides.example']);
  });

  it('offers an earlier search', () => {
    const history = [createVisit(createSearchUrl('Rain boots', queryTemplate))];
    expect(completeText('rain b', { history })[0].text).toBe('Rain boots');
  });

  it('offers no search after a scheme', () => {
    const history = [createVisit(createSearchUrl('rain boots', queryTemplate))];
    expect(getLabels('https://rain', { history })).toEqual([]);
  });

  it('bundles only domains that load as addresses', () => {
    expect(
      domains.filter(
        domain => classifyInput(domain, queryTemplate).kind !== 'url',
      ),
    ).toEqual([]);
  });
});

describe('words', () => {
  it('completes the last word in its typed case, and adds a space', () => {
    expect(completeText('tide Tomor')).toEqual([
      { label: 'Tomorrow', text: 'tide Tomorrow ' },
    ]);
  });

  it('puts frequent words first', () => {
    expect(getLabels('over th')[0]).toBe('the');
  });

  it('offers no offensive word', () => {
    const labels = offensiveWords.flatMap(word =>
      getCompletions(word.slice(0, -1), { siteIndex: null, wordIndex }).map(
        ({ label }) => label,
      ),
    );
    expect(labels.filter(label => offensiveWords.includes(label))).toEqual([]);
  });
});

it.each(['', ' ', 'https://', 'qqq', 'wikipedia.org', '🌊'])(
  'offers nothing for "%s"',
  text => {
    expect(completeText(text)).toEqual([]);
  },
);

it('offers nothing before the indexes are built', () => {
  expect(getCompletions('wik', { siteIndex: null, wordIndex: null })).toEqual(
    [],
  );
});
