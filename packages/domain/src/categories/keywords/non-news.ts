const ROUNDUP = `weekly|daily|morning|evening recap|roundup|rundown|briefing|digest|wrap|squawk,
  news|deals|M&A|funding roundup, week ahead, week in review|charts|numbers, in other news,
  this week in <name> :, weekly|podcast|newsletter|quiz :, key facts :, daily update|open,
  top stories, morning brief`;

const FICTION = `miniseries, docuseries, biopic, drama|comedy series, first|official|new trailer,
  trailer :, episode <number>, movie|film|book|TV review, horoscope, crossword`;

const STATISTICS_TITLE = `statistics report, statistical release|bulletin, index summary|news`;

/** A headline with one of these phrases reports no single event, whatever its subject. */
export const NON_NEWS = [ROUNDUP, FICTION, STATISTICS_TITLE].join(',');
