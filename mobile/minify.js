const terser = require('metro-minify-terser');

const LETTERS = 'etnrisouaclfdphmgvybxwkjqzCSETAPORIDNMLFBVUHWKGYXJQZ';

const nameOf = (number) =>
  LETTERS[number % LETTERS.length] +
  (number < LETTERS.length ? '' : nameOf(Math.floor(number / LETTERS.length) - 1));

// Terser picks other letters for each module. With the same names in all, the bundle packs smaller.
module.exports = ({ config, ...source }) =>
  terser({
    ...source,
    // Metro would keep seven of the commonest letters for the parameters of its wrapper.
    reserved: [],
    config: { ...config, mangle: { ...config.mangle, nth_identifier: { get: nameOf } } },
  });
