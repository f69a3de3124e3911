import { readMushaf } from './mushafData';

const mockInstalled = require('node:path').join(__dirname, '../../../assets/scripture/pages.txt');

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockInstalled }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: function (path) {
    return { text: () => require('node:fs/promises').readFile(path, 'utf8') };
  },
}));

it('reads the same text from the installed file as the web app bundles', async () => {
  expect(await readMushaf()).toEqual(require('../../../assets/scripture/mushaf.json'));
});
