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

const INVESTMENT_CRIME = `insider trading|trade|trader, pump and dump, boiler room,
  securities|investment|investor|stock|commodities|commodity|accounting|forex|trading|affinity fraud*,
  market|stock manipulation, investment scam*, fake|bogus|phony|sham|fraudulent investment,
  cooked|cooking the books`;

const INVESTOR = `investor, investment, securities, commodities, shareholder, hedge fund, forex,
  financial adviser|advisor|planner, stockbroker, broker dealer, fund|money|wealth manager,
  pre ipo`;

const MARKET_REGULATOR = `SEC, CFTC, FINRA, securities and exchange commission`;

export const INVESTMENT_PONZI_RULES: KeywordRuleSet = {
  rules: [
    { required: [INVESTMENT_CRIME] },
    {
      required: [
        'ponzi, pyramid scheme',
        `${ENFORCEMENT}, ${MONEY}, ${MARKET_REGULATOR}, investor, victim, receiver, bankrupt*, collaps*`,
      ],
      excluded: ['social security'],
    },
    {
      required: [
        INVESTOR,
        'defraud*, bilk*, swindl*, fleec*, duped, duping, conned, scammed, scamming',
      ],
    },
    { required: [INVESTOR, FRAUD, ENFORCEMENT] },
    { required: [INVESTOR, `${THEFT}, scheme, cheat*, lying, lied`, PROSECUTION] },
    { required: ['misled|misleading|deceiving|deceived|cheating|cheated investors'] },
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
