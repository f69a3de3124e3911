/** Libya's entry in libphonenumber-js's mobile metadata. The rest would only weigh the app down. */
export const LIBYA_NUMBERING = {
  version: 4,
  country_calling_codes: { '218': ['LY'] },
  countries: {
    LY: [
      '218',
      '00',
      '[2-9]\\d{8}',
      [9],
      [['(\\d{2})(\\d{7})', '$1-$2', ['[2-9]'], '0$1']],
      '0',
      0,
      0,
      0,
      0,
      0,
      [0, ['9[1-6]\\d{7}']],
    ],
  },
  nonGeographic: {},
};
