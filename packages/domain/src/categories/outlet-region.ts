/**
 * - `us_local`: a US broadcast station.
 * - `foreign`: the outlet writes for readers in another country.
 * - `international`: it covers the US too, but leaves its home country unnamed in headlines.
 */
export type OutletRegion = 'us_government' | 'us_local' | 'international' | 'foreign' | 'unknown';

const US_GOVERNMENT_SUFFIX = /\.(?:gov|mil)$/;
const COUNTRY_CODE_SUFFIX = /\.[a-z]{2}$/;
/** `.us`, and country codes that are sold worldwide as generic names. */
const GENERIC_COUNTRY_CODE_SUFFIX =
  /(?<!\.(?:com|edu|gov|mil|net|org))\.(?:us|ai|cc|co|fm|gg|io|ly|me|st|to|tv)$/;

/** A call sign such as `wxyz.com`, or a network affiliate such as `fox5example.com`. */
const US_STATION =
  /(?:^|\.)(?:[kw][a-z]{2,3}(?:tv)?\d*|(?:abc|cbs|fox|nbc)\d+[a-z]*)\.(?:com|org)$/;
/** The English edition of an outlet that publishes in another language. */
const ENGLISH_EDITION = /^(?:en|eng|english)\./;
/** A country's edition of a global site, such as `uk.example.com`. */
const COUNTRY_EDITION = /^(?:au|ca|in|ng|nz|ph|sg|uk|za)\..+\./;

const INTERNATIONAL_OUTLETS = `aljazeera bbc channelnewsasia dailymail economist ft theepochtimes
  theguardian`;

const FOREIGN_OUTLETS = `abplive abscbn adomonline arynews bdnews24 bernama biggo brecorder
  businessstandard bworldonline calgaryherald cgtn channelstv chosun citinewsroom cnbctv18 cp24
  daijiworld dailyexcelsior dailypioneer dailysabah dailytrust dawn devdiscourse dw edmontonjournal
  ekathimerini elpais enca entrackr etvbharat euronews financialexpress financialpost firstpost
  france24 gadgets360 gbnews geo gmanetwork gulfnews gulftimes haaretz heraldscotland hespress inc42
  interaksyon jpost latestly livemint lokmattimes mathrubhumi middleeasteye moneycontrol
  montrealgazette mwnation myjoyonline nairametrics nationalpost ndtv ndtvprofit news18 news24
  newstalk nikkei omanobserver onmanorama ottawacitizen outlookbusiness pakobserver philstar
  premiumtimesng punchng rappler republicworld rt saharareporters scmp siasat sky straitstimes
  sunnewsonline tass tbsnews thedailystar theglobeandmail thenationalnews thenationonlineng thequint
  thestar thestatesman thisdaylive timesofoman tribuneonlineng vanguardngr vnexpress wionews
  xinhuanet ynetnews yourstory zawya zeebiz`;

/** Places that seldom occur in the hostname of a US outlet. */
const FOREIGN_PLACES = `afghan africa arab armenia asia australia azer bahamas bahrain balkan
  bangkok bangladesh barbados belize bengal bermuda borneo brazil brussels buenosaires cambodia
  canad caribbean cayman china copenhagen costarica cyprus deccan dhaka dominican egypt ethiopia
  europe fiji filipino gambia ghana gibraltar guyana hindu hongkong indonesia iraq ireland irish
  isleofman israel jakarta jamaica japan jerusalem kashmir kazakh kenya khaleej khmer korea kuwait
  kyiv lanka liberia libya macau malawi malay maldives malta manila moldova morocco moscow mumbai
  myanmar naija namibia nepal newzealand nigeria pakistan philippine portugal prague punjab qatar
  romania rwanda saudi scotland scotsman singapore spain sweden swiss taipei taiwan tanzania tehran
  telangana thailand tokyo toronto trinidad turkiye uganda ukrain uzbek vancouver vietnam winnipeg
  yorkshire zambia zimbabwe`;

/** The label `inquirer` also belongs to a US newspaper. */
const FOREIGN_DOMAIN = /(?:^|\.)inquirer\.net$/;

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
  if (hasForeignSuffix || ENGLISH_EDITION.test(hostname)) return 'foreign';
  if (FOREIGN_DOMAIN.test(hostname) || FOREIGN_PLACE.test(unhyphenatedHostname)) return 'foreign';
  if (COUNTRY_EDITION.test(hostname)) return 'international';
  return US_STATION.test(hostname) ? 'us_local' : 'unknown';
}
