/**
 * - `foreign`: the outlet writes for readers in another country.
 * - `international`: it covers the US too, but leaves its home country unnamed in headlines.
 */
export type OutletRegion = 'us_government' | 'international' | 'foreign' | 'unknown';

const US_GOVERNMENT_SUFFIX = /\.(?:gov|mil)$/;
const COUNTRY_CODE_SUFFIX = /\.[a-z]{2}$/;
/** `.us`, and country codes that are sold worldwide as generic names. */
const GENERIC_COUNTRY_CODE_SUFFIX = /(?<!\.com|\.gov)\.(?:us|ai|cc|co|fm|gg|io|ly|me|st|to|tv)$/;

const INTERNATIONAL_OUTLETS = `aljazeera bbc channelnewsasia dailymail economist ft theepochtimes
  theguardian`;

const FOREIGN_OUTLETS = `biggo businessstandard cgtn chosun dailysabah dawn dw ekathimerini elpais
  euronews financialexpress financialpost firstpost france24 gadgets360 gmanetwork gulfnews haaretz
  hespress jpost livemint moneycontrol myjoyonline nationalpost ndtv news18 news24 omanobserver
  pakobserver philstar premiumtimesng punchng rappler saharareporters scmp sky straitstimes
  thedailystar theglobeandmail thenationalnews thestar thisdaylive timesofoman vanguardngr vnexpress
  xinhuanet ynetnews zawya`;

/** Places that seldom occur in the hostname of a US outlet. */
const FOREIGN_PLACES = `afghan africa arab armenia asia australia azer bahamas bahrain balkan
  bangkok bangladesh barbados belize bermuda borneo brazil brussels buenosaires cambodia canad
  caribbean cayman china copenhagen costarica cyprus deccan dhaka dominican egypt ethiopia europe
  fiji filipino gambia ghana gibraltar guyana hindu hongkong indonesia iraq ireland irish isleofman
  israel jakarta jamaica japan jerusalem kazakh kenya khaleej khmer korea kuwait kyiv lanka liberia
  libya macau malawi malay maldives malta manila moldova morocco moscow myanmar namibia nepal
  newzealand nigeria pakistan philippine portugal prague qatar romania rwanda saudi scotland
  scotsman singapore spain sweden swiss taipei taiwan tanzania tehran thailand tokyo toronto
  trinidad turkiye uganda ukrain uzbek vancouver vietnam winnipeg zambia zimbabwe`;

function parseNames(names: string): string[] {
  return names.split(/\s+/);
}

const REGION_BY_HOSTNAME_LABEL = new Map<string, OutletRegion>([
  ...parseNames(INTERNATIONAL_OUTLETS).map((name) => [name, 'international'] as const),
  ...parseNames(FOREIGN_OUTLETS).map((name) => [name, 'foreign'] as const),
]);
const FOREIGN_PLACE = new RegExp([...parseNames(FOREIGN_PLACES), 'india(?!na)'].join('|'));

export function getOutletRegion(hostname: string): OutletRegion {
  if (US_GOVERNMENT_SUFFIX.test(hostname)) return 'us_government';
  const unhyphenatedHostname = hostname.replaceAll('-', '');
  for (const label of unhyphenatedHostname.split('.')) {
    const region = REGION_BY_HOSTNAME_LABEL.get(label);
    if (region !== undefined) return region;
  }
  const hasForeignSuffix =
    COUNTRY_CODE_SUFFIX.test(hostname) && !GENERIC_COUNTRY_CODE_SUFFIX.test(hostname);
  return hasForeignSuffix || FOREIGN_PLACE.test(unhyphenatedHostname) ? 'foreign' : 'unknown';
}
