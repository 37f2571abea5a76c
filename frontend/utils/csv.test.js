import { formatCsv, formatIdentifierCell } from './csv';

it.each([
  ['0012345678', '"=""0012345678"""'],
  ['12E345', '"=""12E345"""'],
  ['MAR-2001', '"=""MAR-2001"""'],
  ['BKR-2368', 'BKR-2368'],
  ['-1', `"'-1"`],
  ['=1+1', `"'=1+1"`],
  ['="1"&A1', `"'=""1""&A1"`],
  ['＝1+1', `"'＝1+1"`],
  ['=1\n+1', `"'=1\n+1"`],
])('writes the identifier %j as %j', (identifier, expectedCell) => {
  expect(formatCsv([[formatIdentifierCell(identifier)]])).toBe(`\uFEFF${expectedCell}\r\n`);
});
