const COUNTRY = `US, USA, united states, american, america, stateside, wall street, silicon valley,
  hollywood`;

export const US_STATE = `alabama, alaska, arizona, arkansas, california*, colorado, connecticut,
  delaware, florida, hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine,
  maryland, massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada,
  new hampshire|jersey|mexico|york|yorker|england, carolina, dakota, ohio, oklahoma, oregon,
  pennsylvania, rhode island, tennessee, texas, utah, vermont, virginia, washington, wisconsin,
  wyoming, puerto rico, guam, NY, NJ, Calif, Fla`;

const CITY = `NYC, manhattan, brooklyn, bronx, long island, hamptons, tribeca, los angeles, LA,
  beverly hills, bel air, malibu, montecito, san francisco|diego|jose|antonio|marcos,
  santa barbara|monica|fe, bay area, sacramento, oakland, fresno, chicago, houston, dallas, el paso,
  phoenix, tucson, philadelphia, pittsburgh, boston, seattle, portland, denver, aspen, miami,
  palm beach, tampa, jacksonville, atlanta, nashville, memphis, new orleans, detroit, minneapolis,
  milwaukee, st louis, cleveland, cincinnati, indianapolis, baltimore, salt lake, albuquerque,
  honolulu, vegas`;

const GOVERNMENT = `FBI, DOJ, IRS, FTC, CFPB, CFTC, FCC, FDIC, FINRA, OFAC, fincen, DEA, DHS, HHS,
  USDA, SBA, FEMA, USPS, NYPD, Fed, feds, federal reserve, FOMC, justice department,
  state department, treasury department|sanctions, homeland security, secret service, pentagon,
  white house, capitol hill, GOP, congressman, congresswoman, medicare, medicaid, SNAP, EBT, FCPA,
  AARP, BBB, OCC, BLS, federal trade|communications commission,
  treasury warns|targets|fines|secretary|designates|blacklists, sanctions bill, bill to sanction,
  CBP, USCIS`;

const TERMINOLOGY = `federal jury|indictment|charges, grand jury, deputies warn|say, PPP loan,
  district attorney, wire fraud, false claims act,
  national|nationals sentenced|indicted|plead*|extradited, obamacare, PCE, COLA, HELOC, 401k`;

const OFFICIAL = `trump, biden, vance, rubio, bessent, lutnick, bondi, kash patel, powell, warsh,
  newsom, desantis, hochul, walz, mamdani, schumer, thune, gov|governor healey|reeves`;

/** Names that make a story relevant to US readers even when it also names another country. */
export const US_PARTY = [COUNTRY, US_STATE, CITY, GOVERNMENT, TERMINOLOGY, OFFICIAL].join(',');

/** Names and terms that other countries use too. */
export const AMBIGUOUS_US_PARTY = `georgia, DC, NC, queens, austin, orlando, republican, democrat,
  social security, federal prison|judge, sheriff`;

export const US_COMPANY = `apple, iphone, amazon, google, alphabet, microsoft, meta, nvidia, tesla,
  musk, spacex, xai, openai, anthropic, intel, AMD, qualcomm, broadcom, micron, oracle, IBM, cisco,
  dell, salesforce, adobe, palantir, uber, lyft, airbnb, doordash, ebay, paypal, stripe, mastercard,
  coinbase, robinhood, kalshi, polymarket, netflix, disney, paramount, warner, comcast, universal,
  verizon, AT&T, walmart, costco, starbucks, mcdonald, pepsico, coca cola, kraft, kellogg, nike,
  boeing, lockheed, ford, general motors|electric, exxon*, chevron, pfizer, merck, eli lilly,
  abbvie, J&J, jpmorgan, goldman, morgan stanley, citigroup, wells fargo, berkshire, blackrock,
  blackstone, KKR, carlyle, apollo, bain, TPG, nasdaq, NYSE, thoma bravo, silver lake, elliott,
  sequoia, andreessen, zuckerberg, bezos, johnson johnson, mattel, hasbro, FTX`;
