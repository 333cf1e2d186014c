import Papa from 'papaparse';

import {formatCsv, unescapeCsvText} from './csv';

it('starts with a byte order mark', () => {
  expect(formatCsv([['日付', 1200]])).toBe('\uFEFF日付,1200\r\n');
});

it('keeps a negative number numeric', () => {
  expect(formatCsv([[-300]])).toBe('\uFEFF-300\r\n');
});

it('removes control characters from every text cell', () => {
  expect(formatCsv([['Pe\u0001ts', '\u001b=1']])).toBe(`\uFEFFPets,"'=1"\r\n`);
});

it.each(['=1+1', '+81', '-5%', '@home', '=A1\nB1'])(
  'escapes the formula %j',
  text => {
    expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
  },
);

it.each(['=1+1', "'=1+1", "'quoted", 'a,"b"\nc'])(
  'restores %j after a round trip',
  text => {
    const [[cell]] = Papa.parse(formatCsv([[text, 1]])).data;

    expect(unescapeCsvText(cell)).toBe(text);
  },
);
