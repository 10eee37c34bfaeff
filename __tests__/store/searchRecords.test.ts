import { searchRecords } from '../../src/store/searchRecords';

const RECORDS = [
  { title: 'Crème brûlée', url: 'https://recipes.example/' },
  { title: 'Łódź trams', url: 'https://transit.example/' },
  { title: 'İzmir Straße', url: 'https://maps.example/' },
  { title: '𝐁𝐨𝐥𝐝 type', url: 'https://fonts.example/' },
];

it.each([
  ['CREME', ['Crème brûlée']],
  ['cre\u0300me', ['Crème brûlée']],
  ['lodz', ['Łódź trams']],
  ['izmir strasse', ['İzmir Straße']],
  ['bold', ['𝐁𝐨𝐥𝐝 type']],
  [' transit  trams ', ['Łódź trams']],
  ['trams recipes', []],
  ['.*', []],
  ['  ', RECORDS.map(record => record.title)],
])('matches %j with %j', (query, titles) => {
  expect(searchRecords(RECORDS, query).map(record => record.title)).toEqual(
    titles,
  );
});
