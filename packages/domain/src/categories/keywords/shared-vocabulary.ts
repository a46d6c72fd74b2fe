export const DOLLAR_AMOUNT = '<amount>';

export const BILLION_DOLLAR_AMOUNT = '<billions>';

export const MONEY = `<amount>, million, billion, trillion, multimillion, multibillion,
  thousands of dollars`;

export const SCAM = `scam, scammed, scammer, scamming, scamster, antiscam`;

export const FRAUD = `fraud*, defraud*, antifraud, bilk*, swindl*`;

export const FRAUD_OR_SCAM = `${FRAUD}, ${SCAM}, con man|men|artist, conman, conned, fleec*,
  rip|ripped|ripping off, duped, duping`;

/** "False claims" alone is more often a fact check. */
export const FALSE_CLAIMS = `false claims act|allegation|settlement|case|suit|lawsuit|to|for,
  submit*|filing|filed|settle*|resolv*|over|alleged false claim`;

export const THEFT = `theft, steal, stealing, stole, stolen, thief, thieves, larceny, loot, looted,
  looting, siphon*, misappropriat*, pocketed, pocketing, pilfer*`;

/** Terms that occur in criminal cases and seldom elsewhere. */
export const PROSECUTION = `charged, indict*, arrest*, guilty, plea, plead*, pled, convict*,
  sentenc*, prison, imprison*, jail, jailed, probation, prosecut*, acquit*, arraign*, felony,
  felonies, extradit*, fugitive, restitution, pardon*, grand jury, behind bars,
  gets|get <number> years|months`;

export const ENFORCEMENT = `${PROSECUTION}, charge, admit*, accus*, alleg*, suspect*, probe,
  probing, investigat*, trial, jury, verdict, case, raid, raided, bust, busted, crackdown,
  crack|cracking down, takedown, seize*, seizure, forfeit*, fined, fines, penalty, penalties,
  settle*, to pay|resolve, lawsuit, sue, sued, subpoena*, enforcement, whistleblower, FBI, DOJ, AG,
  attorney general, feds, police, deputies`;

export const CONSUMER_ADVICE = `beware, watch out, red flag, warning sign, stay safe,
  protect yourself|your|themselves, to spot|recognize,
  how|way|tip to avoid|protect|prevent|check|tell, fall|falling for`;

/** A message to potential victims, which belongs in Scam alerts whatever the scam's subject. */
export const CONSUMER_WARNING = `${CONSUMER_ADVICE}, scam alert|warning, consumer alert,
  scam|fraud|fraudulent|fake call|text|email|letter, phone|text|email scam,
  FTC|FBI|IRS|AG|AARP|police|sheriff|deputies|general|official|authorities|office warn|warning,
  warning issued, BBB, better business bureau,
  warn|warning|warned|urge|alert consumer|resident|senior|taxpayer|customer|user|public|american`;

export const CRYPTOCURRENCY = `crypto, cryptocurrenc*, bitcoin, BTC, ethereum, ether, ETH,
  stablecoin, tether, USDT, USDC, XRP, solana, dogecoin, memecoin, meme coin, NFT, NFTs, defi,
  blockchain, web3, digital|virtual asset|currency, binance, coinbase, bybit, kucoin, OKX, FTX,
  bankman fried, tornado cash, terraform labs, bitget, bitfinex, metamask, trezor,
  hardware|cold|hot|ledger wallet, seed phrase, smart contract, flash loan, onchain,
  token fraud|sale|scam, coin offering, crypto|coin mixer`;

export const SPORTS = `NFL, NBA, MLB, NHL, WNBA, MLS, NCAA, UFC, WWE, FIFA, UEFA, premier league,
  coach, quarterback, QB, pitcher, reliever, outfielder, infielder, shortstop, catcher, RHP, LHP,
  linebacker, cornerback, wide receiver, WR, running back, tight end, pass|edge rusher, defenseman,
  goalie, goaltender, goalkeeper, midfielder, striker, winger, point guard, draft|round pick,
  free agent, roster, playoff, football, basketball, baseball, hockey, soccer, cricket, rugby,
  slugger, all star, all pro, pro bowl, veteran guard|forward|center|safety`;

export const STOCK_ADVICE = `stock|stocks|share|ETF|ETFs|crypto|coin to buy|watch|own|sell,
  time|reason to buy|sell, should you|investors|i buy|sell|invest, a|better|strong buy, buy the dip,
  buy now|rating|or, price target|prediction, stock forecast, undervalued, overvalued, fair value,
  dividend|growth stock, zacks, worth buying, bull|bear case, jim cramer, stock rating, downgrade,
  reiterate, bulls, hold or sell, stock market today, price forecast, IPOs to buy|watch, value play,
  biggest moves|movers, stocks making|moving`;

export const STOCK_REPORT = `stock|shares rise|jump|surge|soar|gain|climb|edge,
  stock|shares fall|drop|dip|slip|slide|sink|tumble, EPS,
  earnings|profit beat|miss|call|guidance|margin|forecast|outlook,
  quarterly|Q1|Q2|Q3|Q4 earnings|profit|results, beats earnings`;

export const PARTY_POLITICS = `trump, republican, GOP, democrat`;

/** Theft from a clinic or an agency that is not theft of its money. */
export const DATA_OR_DRUG_THEFT = `data, breach, hack, hacker, cyberattack, ransomware, records,
  security number|card, steal*|stole|stolen drug|medication|pill|narcotic|opioid|fentanyl`;
