/** The logo in a 100 x 100 box: a lowercase j drawn as a road, with a map pin as its dot. */
export const logoShapes = {
  roadPath: 'M59 59V70a14 14 0 0 1-28 0',
  roadWidth: 11,
  /** Needs the even-odd fill rule. */
  pinPath:
    'M59 10a15 15 0 0 1 15 15c0 9.5-10 19-13.7 22.5a2 2 0 0 1-2.6 0C54 44 44 34.5 44 25a15 15 0 0 1 15-15zm0 9a6 6 0 1 0 0 12 6 6 0 0 0 0-12z',
};
