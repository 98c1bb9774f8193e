/** The app's mark on a grid of 24: a house with a heart cut out of it, filled by the even-odd rule. */
const HOUSE =
  'M10.6 2.2a2.1 2.1 0 0 1 2.8 0l9.1 8.1c.8.7.3 1.9-.7 1.9H20.5v7.3a2.5 2.5 0 0 1-2.5 2.5H6a2.5 2.5 0 0 1-2.5-2.5v-7.3H2.2c-1 0-1.5-1.2-.7-1.9z';
const HEART =
  'M11.6 18.3C9.2 16.6 7.3 15 7.3 12.9c0-1.5 1.1-2.6 2.5-2.6.9 0 1.7.5 2.2 1.2.5-.7 1.3-1.2 2.2-1.2 1.4 0 2.5 1.1 2.5 2.6 0 2.1-1.9 3.7-4.3 5.4a.7 .7 0 0 1-.8 0z';

module.exports = { MARK_PATH: HOUSE + HEART };
