import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { toAdhkar } from './adhkar.mjs';
import { toMushaf } from './quran.mjs';
import { prepareScripture, scriptureFolder } from './scripture.mjs';

const readJson = (path) =>
  existsSync(path) ? JSON.parse(new TextDecoder().decode(readFileSync(path))) : undefined;
const folder = scriptureFolder() ?? '.cache/scripture';
const source = readJson(join(folder, 'QaloonData_v10.json'));
const reference = readJson(join(folder, 'adhkar-reference.json'));

describe.skipIf(!source)('the pages', () => {
  it('hold all 6,214 ayahs of the source, unchanged and in order', () => {
    const { pages, surahs } = toMushaf(source);
    const joined = new Map();
    for (const [surah, ayah, text] of pages.flatMap((page) => page.ayahs)) {
      joined.set(`${surah}:${ayah}`, (joined.get(`${surah}:${ayah}`) ?? '') + text);
    }
    expect([pages.length, surahs.length, joined.size]).toEqual([604, 114, 6214]);
    expect([...joined]).toEqual(
      source.map((row) => [`${row.sura_no}:${row.aya_no}`, row.aya_text]),
    );
  });

  it('break the four ayahs that span two pages, and quote the basmala', () => {
    const { pages, basmala } = toMushaf(source);
    const spanning = pages.flatMap(({ ayahs }, index) =>
      String(ayahs[0].slice(0, 2)) === String(pages[index - 1]?.ayahs.at(-1).slice(0, 2))
        ? [index + 1]
        : [],
    );
    expect(spanning).toEqual([86, 318, 355, 356]);
    expect(foldForSearch(basmala)).toBe('بسم الله الرحمن الرحيم');
  });
});

describe.skipIf(!reference)('the adhkar', () => {
  const letters = (text) =>
    foldForSearch(text)
      .replace('السماوات', 'السموات')
      .replace(/[^ء-ي]/g, '');

  it.each([
    ['morning', 1],
    ['evening', 2],
  ])('of the %s agree with the reference in wording, count and order', (time, type) => {
    // The reference opens with a preface that is not itself a dhikr.
    const expected = reference.filter((row) => row.order > 1 && [0, type].includes(row.type));
    const list = toAdhkar(source && toMushaf(source))[time];
    expect(list.map(({ count }) => count)).toEqual(expected.map(({ count }) => count));
    // Its Qur'anic passages are in another reading, so only the rest is compared by letter.
    const wordings = list.flatMap(({ place, text }, index) =>
      place ? [] : [[letters(text), letters(expected[index].content)]],
    );
    expect(wordings.map(([ours]) => ours)).toEqual(wordings.map(([, theirs]) => theirs));
  });
});

describe('getting the files', () => {
  const rows = [
    {
      sura_no: 27,
      aya_no: 30,
      page: '1',
      jozz: 1,
      sura_name_ar: 'س',
      sura_name_en: 'S',
      aya_text: 'a b c d e\u00A030',
    },
  ];
  const files = { '/text.json': JSON.stringify(rows), '/font.ttf': 'a font' };
  const pin = (path) => ({
    path,
    sha256: createHash('sha256').update(files[`/${path}`]).digest('hex'),
  });

  async function setUp(served) {
    const server = createServer((request, response) => response.end(served[request.url])).listen(
      0,
      '127.0.0.1',
    );
    await once(server, 'listening');
    const scratch = mkdtempSync(join(tmpdir(), 'lcs-scripture-'));
    onTestFinished(() => {
      server.close();
      rmSync(scratch, { recursive: true });
    });
    const pinned = {
      address: `http://127.0.0.1:${server.address().port}`,
      text: pin('text.json'),
      font: pin('font.ttf'),
    };
    const options = {
      folder: '',
      pinned,
      downloads: join(scratch, 'downloads'),
      output: scratch,
      isRelease: false,
    };
    return { server, options, mushaf: () => readJson(join(scratch, 'mushaf.json')) };
  }

  it('downloads them once', async () => {
    const { server, options, mushaf } = await setUp(files);
    await prepareScripture(options);
    server.close().closeAllConnections();
    await prepareScripture(options);
    expect(mushaf().basmala).toBe('b c d e');
  });

  it('goes on without a file whose checksum is wrong, but not for a release', async () => {
    const { options, mushaf } = await setUp({ ...files, '/text.json': '[]' });
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    await prepareScripture(options);
    expect([mushaf(), warn.mock.calls[0][0]]).toEqual([
      null,
      expect.stringContaining('pinned checksum'),
    ]);
    await expect(prepareScripture({ ...options, isRelease: true })).rejects.toThrow(
      'pinned checksum',
    );
  });
});
