import { writeCsv } from './csv';

test('a variance of -99 stays a number and =1+1 becomes text', () => {
  expect(writeCsv([[-99, '=1+1', '@SUM(A1)\nnext', 'a,"b"', null]])).toBe(
    `\uFEFF-99,'=1+1,"'@SUM(A1)\nnext","a,""b""",\r\n`,
  );
});
