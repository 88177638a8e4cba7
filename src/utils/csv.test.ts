import {buildCsvFile} from './csv';

const COLUMNS = [{header: 'Title', getValue: (title: string) => title}];

it('starts the content with a byte order mark', () => {
  expect(buildCsvFile('Run', COLUMNS, ['Müsli']).content).toBe(
    '\ufeffTitle\r\nMüsli',
  );
});

it.each([
  ['../Café run: 1/2', 'cafe-run-1-2-2027-01-08-094100.csv'],
  ['🛒', 'export-2027-01-08-094100.csv'],
])('names the file for %j %s', (title, expectedName) => {
  expect(buildCsvFile(title, COLUMNS, []).name).toBe(expectedName);
});

it('gives another name to a file that is built one second later', () => {
  jest.advanceTimersByTime(1000);

  expect(buildCsvFile('Run', COLUMNS, []).name).toBe(
    'run-2027-01-08-094101.csv',
  );
});
