import { STATEMENT_LIMITS } from '@lcs/contracts/api/statements';
import { isRefusal } from '@lcs/contracts/refusal';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { ZipFile } from 'yazl';
import { readAmount } from './amounts';
import { readGrid } from './grid';
import { readLines } from './read';

const HEADINGS = 'Date,Reference,Details,Debit,Credit,Balance';
const PLAIN = [
  HEADINGS,
  '2027-02-03,TX1,Cash AB23CD45,,120.250,"5,120.250"',
  '2027-02-03,TX2,Transfer,,"2,500.000","7,620.250"',
  '2027-02-04,TX3,Fee,1.500,,"7,618.750"',
];
const RIGHT = [
  ['2027-02-03', 'TX1', 120_250],
  ['2027-02-03', 'TX2', 2_500_000],
  ['2027-02-04', 'TX3', -1_500],
];

async function read(file, format = {}) {
  const bytes = Buffer.from(typeof file[0] === 'string' ? file.join('\n') : file);
  try {
    const lines = await readLines(await readGrid(bytes, format), format);
    return lines.map(({ day, bankRef, amount }) => [day, bankRef, amount]);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { code: error.code, ...error.details };
  }
}

function zipOf(name, content) {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

describe('the same three lines', () => {
  it.each(
    Object.entries({
      plain: PLAIN,
      'in Arabic, with titles, an opening balance, gaps and a total': [
        '\uFEFFمصرف الاختبار;;;;;\r',
        'من 01/02/2027 إلى 28/02/2027;;;;;\r',
        'التاريخ;رقم المرجع;البيان;مدين;دائن;الرصيد\r',
        ';;رصيد سابق;;;5.000,000\r',
        '03/02/2027;TX1;إيداع;;120,250;5.120,250\r',
        '03/02/2027;TX2;حوالة;;2.500,000;7.620,250\r',
        ';;;;;\r',
        '04/02/2027;TX3;عمولة;1,500;;7.618,750\r',
        ';;الإجمالي;1,500;2.620,250;\r',
      ],
      'with a dated total, and one with no label': [
        ...PLAIN,
        '2027-02-04,,Total,,2620.250,',
        ',,,1.500,2620.250,',
      ],
      'newest first': [HEADINGS, ...PLAIN.slice(1).reverse()],
      'with headings on every page': [...PLAIN.slice(0, 2), 'Page 2', HEADINGS, ...PLAIN.slice(2)],
      'in one signed column, with tabs and a currency': [
        'Posting Date\tRef No.\tAmount (LYD)',
        '3 Feb 2027 09:15\tTX1\t+120.25 LYD',
        'Feb 3, 2027\tTX2\t2 500',
        '04-FEB-27\tTX3\t(1.5)',
      ],
      'with a column for the side, in Eastern digits': [
        'تاريخ العملية,المرجع,المبلغ,مدين/دائن',
        '٢٠٢٧/٠٢/٠٣,TX1,١٢٠٫٢٥٠,دائن',
        '٢٠٢٧/٠٢/٠٣,TX2,٢٬٥٠٠,دائن',
        '٢٠٢٧/٠٢/٠٤,TX3,١٫٥٠٠,مدين',
      ],
      'with zeros, dashes and negative debits': [
        'Date,Ref,Withdrawals,Deposits',
        '20270203,TX1,0.000,120.250',
        '20270203,TX2,-,2500.000',
        '20270204,TX3,-1.500,0',
      ],
    }),
  )('%s', async (_name, file) => expect(await read(file)).toEqual(RIGHT));

  it('in a workbook, with numbers, serial days and real dates', async () => {
    const dated = { value: new Date('2027-02-04T23:30:00Z'), format: 'dd/mm/yyyy hh:mm' };
    const rows = [
      HEADINGS.split(','),
      [46_421, 'TX1', 'Cash', null, 120.25, 5120.25],
      [46_421.5, 'TX2', 'Transfer', null, 2500, 7620.249999999999],
      [dated, 'TX3', 'Fee', 1.5, null, 7618.75],
    ];
    expect(await read(await writeXlsxFile(rows).toBuffer())).toEqual(RIGHT);
  });

  it('in the encoding and columns that staff name', async () => {
    // The bytes are the word مبلغ in Windows-1256.
    const heading = Buffer.from([0xe3, 0xc8, 0xe1, 0xdb]);
    const file = Buffer.concat([heading, Buffer.from('|when|no\n120.25|2027-02-03|TX1')]);
    const format = { encoding: 'windows-1256', columns: { amount: 0, date: 1, reference: 2 } };
    expect(await read(file)).toMatchObject({ code: 'statement_needs_encoding' });
    expect(await read(file, { ...format, columns: undefined })).toEqual({
      code: 'statement_needs_columns',
    });
    expect(await read(file, format)).toEqual(RIGHT.slice(0, 1));
  });
});

describe('a doubt or a fault names its line', () => {
  const bare = (...rows) => ['Date,Reference,Amount', ...rows];

  it.each([
    ['statement_balance_breaks', 3, [...PLAIN.slice(0, 2), PLAIN[3]]],
    ['statement_needs_decimal_mark', 3, bare('2027-02-03,A,7', '2027-02-03,B,1.500')],
    ['statement_needs_date_order', 2, bare('03/02/2027,A,7')],
    ['statement_bad_amount', 3, bare('2027-02-03,A,7.5', '2027-02-03,B,1.2345')],
    ['statement_bad_amount', 2, bare('2027-02-03,A,70 USD')],
    ['statement_bad_amount', 3, bare('2027-02-03,A,70', '2027-02-03,B,#VALUE!')],
    ['statement_bad_date', 3, bare('2027-02-03,A,7', '2027-02-30,B,7')],
    ['statement_bad_date', 3, bare('2027-02-03,A,7', ',B,7')],
    ['statement_bad_row', 2, bare('2027-02-03,A,1,500.000')],
    ['statement_bad_row', 3, bare('2027-02-03,A,7', '2027-02-03,"B,7')],
    ['statement_bad_reference', 2, bare('2027-02-03,1.23457E+11,7')],
    ['statement_bad_direction', 2, ['Date,Amount,Type', '2027-02-03,7,Cheque']],
  ])('%s at %i', async (code, line, file) =>
    expect(await read(file)).toMatchObject({ code, line }),
  );

  it('takes the mark and the order that staff gave, unless the file says otherwise', async () => {
    const file = bare('03/02/2027,A,1.500');
    const said = { decimalMark: ',', dateOrder: 'month_first' };
    expect(await read(file, said)).toEqual([['2027-03-02', 'A', 1_500_000]]);
    expect(await read(PLAIN, said)).toEqual(RIGHT);
    const oneOddCell = [...file, '03/02/2027,B,12.5'];
    expect(await read(oneOddCell, said)).toMatchObject({ code: 'statement_bad_amount', line: 3 });
  });
});

it('refuses what is too large or no statement', async () => {
  const tooLarge = { code: 'statement_too_large', ...STATEMENT_LIMITS };
  const sheet = 'xl/worksheets/sheet1.xml';
  expect(await read([HEADINGS, ...Array(STATEMENT_LIMITS.rows).fill('x')])).toEqual(tooLarge);
  expect(
    await read(await zipOf(sheet, Buffer.alloc((STATEMENT_LIMITS.unpacked + 1) << 20))),
  ).toEqual(tooLarge);
  expect(await read(await zipOf(sheet, '<row r="900000"><c r="ZZ900000"/></row>'))).toEqual(
    tooLarge,
  );
  expect(await read(await zipOf('notes.txt', 'hello'))).toEqual({ code: 'statement_unreadable' });
  expect(await read(['%PDF-1.7'])).toEqual({ code: 'statement_unreadable' });
  expect(await read([HEADINGS])).toEqual({ code: 'statement_empty' });
});

it('reads any amount back exactly, however it is grouped', () => {
  const styles = [
    ['.', ''],
    ['.', ','],
    ['.', ' '],
    [',', ''],
    [',', '.'],
    [',', '\u00A0'],
  ];
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e12 }),
      fc.constantFrom(...styles),
      (dirhams, [mark, group]) => {
        const figures = String(dirhams).padStart(4, '0');
        const whole = figures.slice(0, -3).replace(/\B(?=(\d{3})+$)/g, group);
        expect(readAmount(`${whole}${mark}${figures.slice(-3)}`, mark)).toBe(dirhams);
        expect(readAmount({ digits: String(dirhams / 1000) }, mark)).toBe(dirhams);
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});
