export type OutletRegion = 'us_government' | 'foreign' | 'unknown';

const US_GOVERNMENT_SUFFIX = /\.(?:gov|mil)$/;
const COUNTRY_CODE_SUFFIX = /\.[a-z]{2}$/;
/** `.us`, and country codes that are sold worldwide as generic names. */
const GENERIC_COUNTRY_CODE_SUFFIX = /(?<!\.com|\.gov)\.(?:us|ai|cc|co|fm|gg|io|ly|me|st|to|tv)$/;

/** Hostname fragments: countries and cities, then national outlets under generic suffixes. */
const FOREIGN_HOSTNAME_FRAGMENTS = `africa arab asia australia bahrain balkan bangkok bangladesh belize
  bermuda borneo brazil cambodia canada caribbean china cyprus dhaka egypt europe fiji gambia ghana
  guyana hindu irish israel jakarta jamaica japan jerusalem kenya khaleej khmer korea kuwait kyiv lanka
  liberia macau malawi malay malta manila moldova morocco moscow myanmar namibia nepal nigeria pakistan
  philippine portugal qatar romania rwanda saudi scotland scotsman singapore taipei taiwan tehran
  thailand toronto uganda ukrain vancouver vietnam winnipeg zambia zimbabwe

  aljazeera biggo businessday business-standard chosun cgtn dailysabah dawn.com deccan economictimes
  ekathimerini euronews financialexpress financialpost firstpost france24 gadgets360 gmanetwork
  globeandmail gulfnews haaretz inquirer.net jpost livemint moneycontrol nationalpost ndtv news18
  news24.com pakobserver philstar premiumtimes punchng rappler saharareporters scmp sky.com straitstimes
  thedailystar thenationalnews thestar.com thisdaylive vanguardngr vnexpress xinhua`;

const FOREIGN_HOSTNAME = new RegExp(
  [
    ...FOREIGN_HOSTNAME_FRAGMENTS.replaceAll('.', '\\.').replaceAll('-', '').split(/\s+/),
    'india(?!na)',
  ].join('|'),
);

export function getOutletRegion(hostname: string): OutletRegion {
  if (US_GOVERNMENT_SUFFIX.test(hostname)) return 'us_government';
  const hasForeignSuffix =
    COUNTRY_CODE_SUFFIX.test(hostname) && !GENERIC_COUNTRY_CODE_SUFFIX.test(hostname);
  return hasForeignSuffix || FOREIGN_HOSTNAME.test(hostname.replaceAll('-', ''))
    ? 'foreign'
    : 'unknown';
}
