const EUROPE = `UK, britain, british, brit, briton, england, scotland, scottish, scots, wales,
  welsh, ireland, irish, EU, europe*, eurozone, euro zone|area, france, french, german*, italy,
  italian, spain, spanish, portug*, netherlands, dutch, belgi*, luxembourg, switzerland, swiss,
  austria*, sweden, swedish, norway, norwegian, denmark, danish, finland, finnish, iceland*, poland,
  polish, czech*, slovak*, sloven*, hungar*, romania*, bulgaria*, greece, greek, cyprus, cypriot,
  malta, maltese, serbia*, croatia*, bosnia*, albania*, kosovo, montenegr*, macedonia*, moldova*,
  ukrain*, estonia*, latvia*, lithuania*, monaco, vatican, turkey, turkiye, turkish, london,
  manchester, liverpool, glasgow, edinburgh, belfast, yorkshire, cotswold, dublin, paris, berlin,
  frankfurt, munich, rome, milan, madrid, barcelona, lisbon, amsterdam, brussels, zurich, vienna,
  stockholm, warsaw, prague, budapest, kyiv, istanbul, ankara, isle of man, guernsey, gibraltar`;

const ASIA_PACIFIC = `china, chinese, hong kong, HK, macau, macao, taiwan*, japan*, south|s korea*,
  india, indian, pakistan*, bangladesh*, sri lanka*, nepal*, bhutan*, maldiv*, afghan*, myanmar,
  thai, thailand, vietnam*, cambodia*, laos, malaysia*, singapore*, indonesia*, philippine,
  filipino, mongolia*, kazakh*, uzbek*, kyrgyz*, tajik*, turkmen*, azerbaijan*, armenia*, asia,
  asian, ASEAN, australia*, aussie, new zealand*, NZ, kiwi, fiji*, papua, tonga, vanuatu, beijing,
  shanghai, shenzhen, taipei, tokyo, osaka, seoul, delhi, mumbai, bengaluru, bangalore, hyderabad,
  chennai, kolkata, pune, ahmedabad, gurugram, noida, lucknow, gujarat, kerala, karnataka,
  maharashtra, punjab, telangana, bengal, bihar, rajasthan, haryana, odisha, assam, pradesh,
  tamil nadu, kashmir, islamabad, karachi, lahore, sindh, dhaka, colombo, kathmandu, bangkok,
  phuket, pattaya, hanoi, phnom penh, kuala lumpur, penang, johor, sabah, sarawak, jakarta, bali,
  manila, tbilisi, baku, sydney, melbourne, brisbane, perth, adelaide, canberra, queensland, NSW,
  auckland, christchurch, timor, brunei, pilipinas, solomon islands, samoa, cook islands`;

const MIDDLE_EAST_AFRICA = `israel*, palestin*, gaza, west bank, leban*, iraq*, jordanian, saudi,
  UAE, emirati, dubai, abu dhabi, qatar*, kuwait*, bahrain*, oman, omani, egypt*, morocc*, algeria*,
  tunisia*, libya*, africa*, nigeria*, ghana*, kenya*, uganda*, tanzania*, rwanda*, ethiopia*,
  somalia, zimbabwe*, zambia*, malawi*, mozambi*, angola*, namibia*, botswana, eswatini, lesotho,
  cameroon*, congo*, senegal*, gambia*, liberia*, sierra leone, ivory coast, benin, togo, mali,
  niger, gabon, guinea, madagascar, mauriti*, seychelles, jerusalem, tel aviv, beirut, baghdad,
  riyadh, doha, cairo, lagos, abuja, accra, nairobi, kampala, johannesburg, cape town, pretoria,
  durban, harare, GCC`;

const AMERICAS = `canada, canadian, ontario, quebec, alberta, manitoba, saskatchewan, nova scotia,
  BC, toronto, montreal, vancouver, ottawa, calgary, edmonton, winnipeg, mexico, mexican, brazil*,
  argentin*, chile, chilean, peru, peruvian, colombia*, ecuador*, bolivia*, paraguay*, uruguay*,
  guyan*, panama*, costa rica*, hondura*, guatemala*, salvador*, belize*, haiti*, dominican,
  jamaica*, trinidad, bahamas, barbados, bermuda, cayman, buenos aires, sao paulo, Sask, PEI,
  newfoundland, british columbia, curacao, aruba, suriname, antigua, grenada`;

const LEADER = `starmer, reeves, farage, burnham, badenoch, macron, sarkozy, le pen, merz, meloni,
  orban, zelensk*, erdogan, netanyahu, modi, gandhi, imran khan, xi jinping, takaichi, marcos,
  duterte, najib, anwar, prabowo, albanese, carney, poilievre, sheinbaum, lula, bolsonaro, milei,
  kirchner, tinubu, ramaphosa, zuma, ruto, mahama, pope, healey, rayner, chalmers, yoon, lee jae,
  hasina, yunus, kejriwal, sharif, rajapaksa, thaksin, hun sen|manet, ishiba, trudeau, sturgeon,
  sunak, mandelson, von der leyen, lagarde, pedro sanchez, vucic, babis, fico, tusk, yermak,
  imamoglu, sisi, petro, noboa, bukele, boluarte, fujimori, museveni, mnangagwa, buhari`;

const INSTITUTION = `minister, ministry, parliament*, ex|former|deputy PM, MP, MPs, MLA, MEP, MEPs,
  chancellor, councillor, crown court, labour, tory, tories, reform UK, SNP, HMRC, DWP, NHS, FCA,
  SFO, NCA, ofgem, ofcom, CMA, ISA, ISAs, council tax, stamp duty, national insurance,
  state pension, universal credit, pensioner, martin lewis, VAT, GST, ECB, BoE, BOJ, BoJ, RBA, RBI,
  RBNZ, BOK, PBOC, SNB, reserve bank, EPPO, europol, CBI, ED, SEBI, Sebi, BJP, FIR, ITR, FBR, FIA,
  NAB, EFCC, ICPC, EOCO, MACC, ICAC, KPK, NABU, ASIC, ATO, ACCC, AUSTRAC, RCMP, CRA, FINTRAC,
  sandiganbayan, anti graft, digital arrest, FTSE, ASX, TSX, garda, gardai, NDP, province,
  provincial, leaseholder, negative gearing, offence`;

/** Companies with little business in the US. */
const COMPANY = `sainsbury, tesco, morrisons, asda, lloyds, natwest, BT, vodafone, thames water,
  unicredit, commerzbank, lufthansa, tata, HDFC, ICICI, SBI, paytm, westpac, commonwealth bank,
  qantas, telstra, petrobras, pemex, ANZ, TCS, infosys, BHP, hanwha, gazprom, rosatom`;

const CURRENCY = `<foreign-amount>, euros, crore, lakh, Rs, rupee, yuan, naira, cedi, ringgit, baht,
  peso, rupiah, shilling, dirham, dinar, ruble, rouble,
  million|billion|multimillion|multibillion pound|won|yen|rand, manat, tenge, lira, zloty, forint`;

export const FOREIGN_PARTY = [
  EUROPE,
  ASIA_PACIFIC,
  MIDDLE_EAST_AFRICA,
  AMERICAS,
  LEADER,
  INSTITUTION,
  COMPANY,
  CURRENCY,
].join(',');

/** Foreign too, except in stories about sanctions and laundering. */
export const SANCTIONED_COUNTRY = `russia*, moscow, kremlin, putin, iran, iranian, tehran, korea*,
  pyongyang, cuba, cuban, venezuela*, syria*, belarus*, sudan*, yemen*, nicaragua*`;

/** A crypto case with victims worldwide, wherever the suspect or the exchange is. */
export const GLOBAL_CRYPTO_CASE = `hacker, crypto|exchange hack, heist, exploit, biggest, global,
  north|n korea*, lazarus`;

/** In a rates story, a war abroad is a cause of price changes and not the story's location. */
export const FOREIGN_WAR = `<name> war|conflict`;
