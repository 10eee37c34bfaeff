import { getColumnWidths } from '../../src/page/tableLayout';
import { getTexts, parse } from './pageFixtures';

function getLabels(html) {
  return parse(html)
    .blocks.filter(block => block.kind === 'tableCell')
    .map(cell => cell.label);
}

const LONG_CELL = '<td>High water at the north pier, just after sunrise';

describe('tables with a few short columns', () => {
  const TIDE_TABLE =
    '<table><tr><th>Day<th>Height<tr><td>Next Mon<td>4 m<tr><td>Tue<td></table>';

  it('gives each row one block', () => {
    expect(getTexts(parse(TIDE_TABLE))).toEqual([
      'Day · Height',
      'Next Mon · 4 m',
      'Tue',
    ]);
  });

  it('marks the header row', () => {
    expect(parse(TIDE_TABLE).blocks.map(row => row.isHeader)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('recognizes a column of numbers', () => {
    expect(parse(TIDE_TABLE).blocks[0].columns).toMatchObject([
      { label: 'Day', isNumeric: false },
      { label: 'Height', isNumeric: true },
    ]);
  });

  it.each([
    [20, [8, 6]],
    [12, [6, 6]],
    [9, null],
  ])('divides a line of width %d into %j', (lineWidth, expectedWidths) => {
    const columns = [
      { maxCellWidth: 8, maxWordWidth: 4 },
      { maxCellWidth: 6, maxWordWidth: 6 },
    ];
    expect(getColumnWidths(columns, lineWidth)).toEqual(expectedWidths);
  });

  it('does not mistake a long timetable for an article', () => {
    const rows = '<tr><td>Harbour Road<td>Old Town Station<td>12:30'.repeat(40);
    expect(parse(`<table>${rows}</table>`).hasArticle).toBe(false);
  });

  it('leaves each link of a directory its own touch target', () => {
    const row = '<tr><td><a href="/a">A</a><td><a href="/b">B</a>';
    expect(
      parse(`<table>${row}${row}</table>`).blocks.map(block => block.href),
    ).toEqual(['/a', '/b', '/a', '/b']);
  });
});

describe('wider data tables', () => {
  const TIDE_TABLE = `<table><tr><th>Day<th>Height<tr><td>Mon${LONG_CELL}<tr><td>Tue<td>5 m</table>`;

  it('labels each cell with its column header', () => {
    expect(getLabels(TIDE_TABLE)).toEqual(['Day', 'Height', 'Day', 'Height']);
  });

  it('shrinks the header row to one line', () => {
    expect(getTexts(parse(TIDE_TABLE))[0]).toBe('Day · Height');
  });

  it('marks the start of each row of a table without headers', () => {
    const { blocks } = parse(
      `<table><tr><td>Mon${LONG_CELL}<tr><td>Tue<td>5 m</table>`,
    );
    expect(blocks.map(block => block.isFirstInRow)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  it.each([
    ['an empty cell', `<tr><td>1<td>${LONG_CELL}`, ['A', 'C']],
    ['a column span', '<tr><td colspan="2">1<td>3', ['A', 'C']],
    [
      'a row span',
      '<tr><td rowspan="2">1<td>2<td>3<tr><td>4<td>5',
      ['A', 'B', 'C', 'B', 'C'],
    ],
  ])('keeps labels aligned after %s', (_, rows, expectedLabels) => {
    expect(getLabels(`<table><tr><th>A<th>B<th>C${rows}</table>`)).toEqual(
      expectedLabels,
    );
  });
});

describe('layout tables', () => {
  it.each([
    '<table><tr><td>a<td>b</table>',
    '<table role="presentation"><tr><td>a<td>b<tr><td>c<td>d</table>',
    '<table><tr><th>a<td><table><tr><td>b</table></table>',
  ])('flows %s as paragraphs', html => {
    expect(new Set(parse(html).blocks.map(block => block.kind))).toEqual(
      new Set(['paragraph']),
    );
  });

  it('turns a column of numbers into list markers', () => {
    const { blocks } = parse(
      '<table><tr><td>1.<td><a href="/a">Tides</a><tr><td><td>Summary</table>',
    );
    expect(blocks).toMatchObject([
      { marker: '1.', href: '/a' },
      { kind: 'paragraph' },
    ]);
  });
});
