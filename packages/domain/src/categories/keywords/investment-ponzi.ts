import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  CRYPTOCURRENCY,
  ENFORCEMENT,
  FRAUD,
  PROSECUTION,
  SCAM,
  SPORTS,
  THEFT,
} from './shared-vocabulary';

const INVESTMENT_CRIME = `insider trading|trader, boiler room, stock manipulation,
  securities|investment|investor|stock|accounting fraud*,
  commodities|commodity|forex|trading|affinity fraud*, cooked|cooking the books`;

const PONZI_SCHEME = `ponzi, pyramid scheme`;

const INVESTOR = `investor, investment, securities, commodities, shareholder, hedge fund, forex,
  financial adviser|advisor|planner, stockbroker, broker dealer, fund|money|wealth manager, pre ipo,
  promissory note, equity fund`;

const MARKET_REGULATOR = `SEC, CFTC, FINRA, securities and exchange commission`;

const INVESTMENT_SCAM = `investment scam*, fake|bogus|phony|sham|fraudulent investment,
  pump and dump`;

/** Political speech calls a disliked program "a Ponzi scheme". */
const PONZI_INSULT = `social security, medicare, is|like|as|just a, a giant|massive|legal,
  call|called|calling, brand|branded`;

const DEFRAUDING = `defraud*, bilk*, swindl*, fleec*, duped, duping, conned, scammed, scamming`;

const DECEPTION = `misled, mislead*, deceiv*, cheated, cheating, lied|lying to investors`;

const MANIPULATION = `manipulat*, spoofing, front running`;

const FALSE_ACCOUNTS = `inflated|inflating|overstat* revenue|earnings|profit|sales,
  faked|faking|falsif* revenue|earnings|profit|sales`;

export const INVESTMENT_PONZI_RULES: KeywordRuleSet = {
  rules: [
    { required: [INVESTMENT_CRIME] },
    { required: [INVESTMENT_SCAM], excluded: [CRYPTOCURRENCY] },
    { required: [PONZI_SCHEME], excluded: [PONZI_INSULT] },
    { required: [PONZI_SCHEME, `${PROSECUTION}, ${MARKET_REGULATOR}, accused, alleged, investor`] },
    { required: [INVESTOR, DEFRAUDING] },
    { required: [INVESTOR, FRAUD, ENFORCEMENT] },
    { required: [INVESTOR, `${THEFT}, scheme`, PROSECUTION] },
    { required: [INVESTOR, SCAM, PROSECUTION], excluded: [CRYPTOCURRENCY] },
    { required: ['adviser, advisor, broker', `${THEFT}, ${DEFRAUDING}`, 'client'] },
    { required: ['investors, shareholders', `${DECEPTION}, ${SCAM}`, ENFORCEMENT] },
    { required: [`${FALSE_ACCOUNTS}, market manipulation`, ENFORCEMENT] },
    { required: ['trader, short seller', MANIPULATION, ENFORCEMENT] },
    { required: ['startup, start up, fintech', FRAUD, `${PROSECUTION}, accused`] },
    {
      required: ['inside|insider|nonpublic information|tip', 'trade, traded, trading, bet, wager'],
    },
    { required: [MARKET_REGULATOR, FRAUD], excluded: [CRYPTOCURRENCY] },
    // The SEC is also a college sports conference.
    {
      required: [MARKET_REGULATOR, `${SCAM}, ${THEFT}, ${MANIPULATION}, ${DECEPTION}, scheme`],
      excluded: [SPORTS],
    },
    { required: ['SEC|CFTC charges|charged|sues|accuses'], excluded: [SPORTS] },
  ],
  excluded: [CONSUMER_WARNING],
};
