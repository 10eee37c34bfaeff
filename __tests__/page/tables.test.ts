import { getTexts, parse } from './pageFixtures';

function getLabels(html) {
  return parse(html)
    .blocks.filter(block => block.kind === 'tableCell')
    .map(cell => cell.label);
}

describe('data tables', () => {
  const TIDE_TABLE =
    '<table><tr><th>Day<th>Height<tr><td>Mon<td>4 m<tr><td>Tue<td>5 m</table>';

  it('labels each cell with its column header', () => {
    expect(getLabels(TIDE_TABLE)).toEqual(['Day', 'Height', 'Day', 'Height']);
  });

  it('shrinks the header row to one line', () => {
    expect(getTexts(parse(TIDE_TABLE))[0]).toBe('Day · Height');
  });

  it('marks the start of each row of a grid without headers', () => {
    const { blocks } = parse(
      '<table><tr><td>Mon<td>4 m<tr><td>Tue<td>5 m</table>',
    );
    expect(blocks.map(block => block.isFirstInRow)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  it.each([
    ['an empty cell', '<tr><td>1<td><td>3', ['A', 'C']],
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
