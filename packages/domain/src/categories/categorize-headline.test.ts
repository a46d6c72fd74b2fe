import { describe, expect, test } from 'vitest';

import { categorizeHeadline } from './categorize-headline';
import { CATEGORY_KEYS, type CategoryKey } from './category';

const HOSTNAME = 'ledger.example';

const HEADLINES_BY_CATEGORY: Record<CategoryKey, string[]> = {
  tax_customs: [
    'Dayton preparer sentenced in $2 million tax fraud',
    'Roofer hid $3M in receipts from the IRS, prosecutors say',
    'Importer to pay $12 million for evading duties on plywood',
    'Court bars Tulsa woman from preparing tax returns',
    'Bakery owner failed to remit payroll taxes',
    'Diner owner sentenced for skimming sales tax',
  ],
  healthcare: [
    'Acme settles Medicare fraud allegations for $40M',
    'Lab owner gets 15 years in $46M genetic testing scheme',
    'Drugmaker to pay $60M to resolve kickback allegations',
    'Dentist billed Medicaid for work never done, AG says',
    'Acme pays $55 million to settle Medicare claims',
    'Pharmacy charged insurers for pills never dispensed',
  ],
  benefits: [
    'Grocer convicted of trafficking $2M in SNAP benefits',
    'Caterer spent PPP loan on a yacht, prosecutors allege',
    'Watchdog warns of billions lost to unemployment fraud',
    'Day care operator charged with fraud',
    'Barber gets 5 years for bogus COVID loans',
    "Son collected dead father's Social Security for a decade",
  ],
  investment_ponzi: [
    'Pastor accused of running Ponzi scheme',
    'Former Acme CFO charged with inflating revenue',
    'Financial adviser sentenced for stealing from clients',
    'FBI urges investors to come forward in Ponzi investigation',
    'Law firm partner indicted after securities fraud investigation',
    'SEC charges Acme over hidden fees',
    'Promoter sentenced in promissory note scam',
    'Broker stole $2M from clients',
  ],
  crypto: [
    'DeFi lender loses $120M in exploit',
    'Agents seize $25M in crypto linked to investment scams',
    'Developer admits NFT rug pull',
    'Streamer accused of crypto pump and dump',
  ],
  laundering_sanctions: [
    'Acme Bank to pay $300M over anti-money-laundering failures',
    'Treasury targets Iranian shipping network',
    'Senate advances Russia sanctions package',
    'Acme fined $12 million for violating sanctions',
    'Jeweler laundered cartel cash',
  ],
  bribery: [
    'Acme fined for bribery',
    'Contractors plead guilty to rigging bids',
    'Church bookkeeper stole $600K, police say',
    'Former speaker sentenced in corruption case',
    'Ex-PTA president accused of stealing $30K',
    'Inspector took bribes from builders',
  ],
  scam_alerts: [
    'FTC warns of Medicare fraud calls',
    'How to spot a crypto scam',
    'Callers posing as deputies demand payment',
    'Police find skimmers at three gas stations',
    'Courier admits defrauding elderly couple',
    'Fraud alert: bank customers targeted',
    'Fake DMV texts reach Dayton',
    'Widower loses $40,000 to fake pop-up',
    'Student loan scams surge after Trump order',
  ],
  tax_changes: [
    'IRS raises 401(k) limit',
    'Ohio moves to flat income tax',
    'Senate passes larger child tax credit',
    'IRS extends tax deadline for Marlow County',
  ],
  rates: [
    'Fed holds rates steady',
    'Mortgage rates fall for a third week',
    'Consumer prices rose 0.3% in June',
    'Social Security checks will rise 2.8% next year',
    'FED HOLDS RATES STEADY',
    'Inflation held steady in July',
  ],
  refunds: [
    'AT&T to pay $9M in refunds',
    'Acme data breach settlement: who qualifies',
    'Acme ordered to repay customers $20 million',
    'State rebate checks go out Monday',
    'Acme users can claim up to $250',
    'Utility customers to get $50 bill credit',
  ],
  mna: [
    'Acme Holdings acquires Northwind Logistics',
    'Acme to buy Globex for $2.4 billion',
    'District judge blocks Acme-Globex merger',
    'Northwind agrees to takeover by Acme',
    'Northwind rejects $900M bid',
    'Acme to buy Globex',
    'Acme to buy aircraft parts maker Globex for $2 billion',
    'Acme raises offer for Northwind',
    'Mariners sold for $3 billion',
  ],
  tech_ai: [
    'Acme raises $5M in Series C funding',
    'C++ startup raises $5M',
    'Chipmaker Acme files for IPO',
    'Tender offer values startup at $9 billion',
  ],
  celebrity_homes: [
    'Singer Lists Malibu Mansion for $25 Million',
    'Actress Odile Marsh buys a 1920s home',
    'Tamsin Vale sells Aspen ranch for $17M',
    "Marlo Quill's former home hits the market",
    'Novelist pays $9 million for Maine farmhouse',
  ],
};

describe.each(CATEGORY_KEYS)('%s', (category) => {
  test.each(HEADLINES_BY_CATEGORY[category])('includes "%s"', (headline) => {
    expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ category });
  });
});

test.each([
  ['Doctor admits Medicare fraud and tax evasion', 'tax_customs'],
  ['Trader charged in crypto Ponzi scheme', 'investment_ponzi'],
  ['Mayor charged with bribery and money laundering', 'laundering_sanctions'],
  ['Acme to acquire AI startup Globex', 'tech_ai'],
])('resolves "%s" by priority to %s', (headline, category) => {
  expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ category });
});

test.each([
  ['Acme CFO Admits Tax-Evasion Plot', ['Tax-Evasion']],
  ['Acme settles Medicare fraud claims', ['Medicare fraud']],
  ['Fraud ring drained Medicaid', ['Fraud', 'Medicaid']],
  ['Acme adds SNAP, fraud checks', ['SNAP', 'fraud']],
  ['Acme accused of Medicare ‘fraud’', ['Medicare', 'fraud']],
])('reports the keywords of "%s" as written, in order', (headline, matchedKeywords) => {
  expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ matchedKeywords });
});

test.each([
  'Cold snap closes schools',
  'League sanctions coach',
  'Graduation rates rise',
  'First snow falls',
  'Judge sanctions US attorney over late filing',
  'Senator calls budget a scam',
  'Candidate says Social Security is a Ponzi scheme',
  'Rival calls governor corrupt',
  'Doctor debunks false claims about vaccines',
  'Patient data stolen in health care hack, FBI says',
  'Animal welfare group accused of fraud',
  'New drug extends survival in relapsed AML',
  'Phishing kit delivers malware to users',
  'Stocks slide as Fed weighs rate cut',
  'Residents Fed Up With Water Rates',
  'School board approves property tax increase',
  'Actor pays $3 million divorce settlement',
  'Otters to acquire pitcher in trade',
  'Zoo acquires two red pandas',
  'Astronomers observe black hole merger',
  'Students raise $5,000 for robotics team',
  'Three-bedroom home sells in Dayton for $1.2 million',
  'Historic Waterfront Compound Lists for $14 Million',
  'Fraud alert: Otters are overrated again',
  'The tipping SCAM',
  'Chainsaw kickback injures logger',
  'Oil slips as US weighs sanctions relief',
  'Acme accepts higher borrowing costs to fund new plant',
  'Store clerk robbed as thieves stole $500, police say',
  'Fire district seeks tax increase',
  'IRS announces plan to cut 600 jobs',
  'Poll: 60% blame Congress for inflation',
  'Toll rate hike approved as borrowing rises',
  'States sue over illegally withheld SNAP benefits',
  'Doctor convicted of naturalization fraud',
  'Acme settles with families of crash victims for $50 million',
  'Attorney general recovers $20 million in frozen grants',
  'Senator acquired $5 million in Acme debt',
  'Acme agrees to buy nuclear power from Globex',
  'City secures $4 million in funding for water infrastructure',
  'Microsoft nears $9 trillion valuation on AI demand',
  "Trump comments on Macron's corruption inquiry",
])('drops "%s" as off-topic', (headline) => {
  expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ reason: 'off_topic' });
});

test.each([
  'Law Firm Reminds Acme Investors of Securities Fraud Deadline',
  'Acme Investors Have Opportunity to Lead Securities Fraud Lawsuit',
  'SHAREHOLDER ALERT: Is the Acme Merger Fair?',
  'Acme Capital Acquires 4,210 Shares of Northwind',
  'Acme Advisors Acquires New Stake in Northwind',
  'Northwind $NWND Stock Acquired by Acme Wealth LLC',
  'Healthcare Fraud Detection Market to Reach $9 Billion by 2032',
  'Acme launches AML transaction monitoring platform',
  'Acme Crypto Trader: Scam or Legit?',
  'Trial Attorney (Health Care Fraud)',
  'Acme Stock Could Soar on the $9 Billion Globex Merger',
  'Does the Globex Merger Matter? (NASDAQ:ACME)',
  'Acme Software IPO Quiet Period Ends Friday',
  'AML Software Market: Trends and Key Players',
  'Investment Fraud Lawyers Offer Free Consultation',
  'Acme names new M&A chief',
])('drops "%s" as promotional', (headline) => {
  expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ reason: 'promotional' });
});

test.each([
  'Weekly recap: Acme merger, layoffs and more',
  'Podcast: Inside the Acme merger',
  'Key facts: Acme to acquire Globex; revenue up 5%',
  'Ponzi scheme miniseries finds its lead',
  'Interest Rate Statistics Report',
])('drops "%s", which reports no single event', (headline) => {
  expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ reason: 'off_topic' });
});

describe('ignored phrases', () => {
  test.each([
    'Fed funding cuts hit food pantry',
    'Tutor charged with corruption of minors',
    'Acme announces talent acquisition chief',
    'Five-star mountain retreat lists for $12 million',
    'Chipmaker posts first profit since its IPO',
    'Fed up with cuts, Fed workers march',
  ])('match no keyword in "%s"', (headline) => {
    expect(categorizeHeadline(headline, HOSTNAME)).toMatchObject({ reason: 'off_topic' });
  });

  test('leave the keywords that follow them intact', () => {
    const categorization = categorizeHeadline('Fed workers targeted by text scam', HOSTNAME);
    expect(categorization).toMatchObject({ category: 'scam_alerts', matchedKeywords: ['scam'] });
  });
});
