export const FOREIGN_LEADER = `starmer, reeves, farage, burnham, badenoch, macron, sarkozy, le pen,
  merz, meloni, orban, zelensk*, erdogan, netanyahu, modi, gandhi, imran khan, xi jinping, takaichi,
  marcos, duterte, najib, anwar, prabowo, albanese, carney, poilievre, sheinbaum, lula, bolsonaro,
  milei, kirchner, tinubu, ramaphosa, zuma, ruto, mahama, pope, healey, rayner, chalmers, yoon,
  lee jae, hasina, yunus, kejriwal, sharif, rajapaksa, thaksin, hun sen|manet, ishiba, trudeau,
  sturgeon, sunak, mandelson, von der leyen, lagarde, pedro sanchez, vucic, babis, fico, tusk,
  yermak, imamoglu, sisi, petro, noboa, bukele, boluarte, fujimori, museveni, mnangagwa, buhari,
  doug ford, eby, danielle smith, luxon, dutton, pauline hanson, xi, mountbatten, bibi, conclave`;

const GOVERNMENT = `minister, ministry, parliament*, ex|former|deputy PM|premier, MP, MPs, MLA, MLC,
  MEP, MEPs, CM, chancellor, councillor, taoiseach, dail, politburo, datuk, solon, FG,
  opposition leader|party|mayor|figure, ruling|communist party, province, provincial, oblast,
  barangay, panchayat, labour, tory, tories, reform UK, SNP, NDP, BJP, AAP, PTI, ANC, NDC, NPP,
  umno, sinn fein, georgian dream, military forces, statistics office|bureau|agency, StatCan, ONS,
  NBS`;

const CENTRAL_BANK = `ECB, BoE, BOE, BOJ, BoJ, BoC, RBA, RBI, RBNZ, BOK, PBOC, SNB, CBN, BoG, CBK,
  BSP, SBP, SARB, bank negara, reserve bank, MPC,
  central bank cuts|raises|hikes|holds|keeps|lowers|leaves|warns, repo|cash rate, OPR`;

const TAX_AND_WELFARE = `HMRC, ATO, CRA, FBR, CBDT, FIRS, GRA, KRA, BIR, LHDN, SARS, IRD, ITR,
  income tax department, VAT, GST, council tax, stamp duty, carbon rebate, carbon tax rebate,
  national insurance, negative gearing, superannuation, ISA, ISAs, Isa, Isas, TFSA, RRSP, DWP, NHS,
  NDIS, SASSA, centrelink, philhealth, state pension, universal credit, pensioner, benefit cheat,
  taxman`;

const ENFORCEMENT_AGENCY = `FCA, SFO, NCA, CMA, ofgem, ofcom, trading standards, action fraud,
  garda, gardai, EPPO, europol, CBI, ED, ACB, EOW, SIT, DGP, SEBI, Sebi, enforcement directorate,
  lokayukta, vigilance bureau, FIA, NAB, NCCIA, EFCC, ICPC, EOCO, EACC, NPA, NBI, PNP, AMLC, DPWH,
  MACC, ICAC, KPK, NABU, ASIC, ACCC, AUSTRAC, scamwatch, RCMP, OPP, FINTRAC, anti graft,
  prosecutor general, anti corruption agency|commission|bureau|court|watchdog|body|drive|protest*`;

const LEGAL_TERM = `crown|magistrates|sessions court, HC, LHC, IHC, sandiganbayan, FIR, PMLA,
  chargesheet, offence, remands, remanded, court jails, granted bail, claims trial,
  anticipatory|interim bail, sub inspector, hawala, chit fund, digital arrest, techie,
  sentenced to death, death sentence`;

const MARKET = `FTSE, ASX, TSX, NSE, BSE, sensex, DRHP, price band, building society, leaseholder,
  martin lewis, NZX`;

/** Companies with little business in the US. */
const COMPANY = `sainsbury, tesco, morrisons, asda, lloyds, natwest, BT, vodafone, thames water,
  unicredit, commerzbank, lufthansa, tata, HDFC, ICICI, SBI, paytm, westpac, commonwealth bank,
  qantas, telstra, petrobras, pemex, ANZ, TCS, infosys, BHP, hanwha, gazprom, rosatom, eskom,
  transnet, NNPC, dangote, safaricom, jio, flipkart, singtel, hang seng, mediobanca, sabadell, BBVA,
  evergrande, 1MDB`;

const CURRENCY = `<foreign-amount>, euros, crore, lakh, Rs, rupee, yuan, naira, cedi, ringgit, baht,
  peso, rupiah, shilling, dirham, dinar, ruble, rouble,
  million|billion|multimillion|multibillion pound|won|yen|rand, manat, tenge, lira, zloty, forint,
  birr, kwacha, taka, riyal, hryvnia, krona, kroner,
  EUR|GBP|INR|PHP|CHF|CZK|SEK|PKR|KES|NGN|ZAR <number>, pataca`;

export const FOREIGN_INSTITUTION = [
  FOREIGN_LEADER,
  GOVERNMENT,
  CENTRAL_BANK,
  TAX_AND_WELFARE,
  ENFORCEMENT_AGENCY,
  LEGAL_TERM,
  MARKET,
  COMPANY,
  CURRENCY,
].join(',');

/** Companies with US business, whose home-country news is the default outside US outlets. */
export const FOREIGN_MULTINATIONAL = `toyota, honda, nissan, hyundai, samsung, volkswagen, renault,
  airbus, HSBC, barclays, santander, UBS, BNP, shell, BP, glencore, rio tinto, trafigura, nestle,
  alibaba, huawei, adani, ambani, deutsche bank`;
