/** A module of its own, so that it loads on demand. */
export const adhkar: unknown = require('../../../assets/scripture/adhkar.json');
