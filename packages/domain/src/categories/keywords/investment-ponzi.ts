import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  ENFORCEMENT,
  FRAUD,
  MONEY,
  PROSECUTION,
  SPORTS,
  THEFT,
} from './shared-vocabulary';

const INVESTMENT_CRIME = `insider trading|trader, pump and dump, boiler room,
  securities|investment|investor|stock|commodities|commodity|accounting|forex|trading|affinity fraud*,
  stock manipulation, investment scam*, fake|bogus|phony|sham|fraudulent investment,
  cooked|cooking the books`;

const PONZI_SCHEME = `ponzi, pyramid scheme`;

const INVESTOR = `investor, investment, securities, commodities, shareholder, hedge fund, forex,
  financial adviser|advisor|planner, stockbroker, broker dealer, fund|money|wealth manager,
  pre ipo`;

const MARKET_REGULATOR = `SEC, CFTC, FINRA, securities and exchange commission`;

export const INVESTMENT_PONZI_RULES: KeywordRuleSet = {
  rules: [
    { required: [INVESTMENT_CRIME] },
    // Political speech calls a disliked program "a Ponzi scheme".
    {
      required: [PONZI_SCHEME],
      excluded: [
        'social security, medicare, is|like|as|just a, a giant|massive|legal, call|called|calling, brand|branded',
      ],
    },
    { required: [PONZI_SCHEME, `${PROSECUTION}, ${MARKET_REGULATOR}, accused, alleged, investor`] },
    {
      required: [
        INVESTOR,
        'defraud*, bilk*, swindl*, fleec*, duped, duping, conned, scammed, scamming',
      ],
    },
    { required: [INVESTOR, FRAUD, ENFORCEMENT] },
    { required: [INVESTOR, `${THEFT}, scheme, cheat*, lying, lied`, PROSECUTION] },
    {
      required: [
        'investors, shareholders',
        'misled, misleading, deceiv*, cheated, cheating',
        ENFORCEMENT,
      ],
    },
    {
      required: [
        'inflated|inflating|faked|faking|overstat*|falsif* revenue|earnings|profit|sales, market manipulation',
        ENFORCEMENT,
      ],
    },
    { required: ['trader', 'spoofing, manipulat*, front running', ENFORCEMENT] },
    { required: ['startup, fintech', 'founder, CEO', 'fraud, defraud*', ENFORCEMENT] },
    { required: [MARKET_REGULATOR, `${FRAUD}, ${THEFT}, scheme, manipulat*, spoofing, mislead*`] },
    // The SEC is also a college sports conference.
    { required: ['SEC|CFTC charges|charged|sues|accuses'], excluded: [SPORTS] },
    {
      required: [
        'inside|insider|nonpublic information|tip',
        'trade, traded, trading, bet, betting',
      ],
    },
  ],
  excluded: [CONSUMER_WARNING],
};
