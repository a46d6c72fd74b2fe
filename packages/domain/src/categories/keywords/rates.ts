import type { KeywordRuleSet } from '../keyword-rule';
import { CRYPTOCURRENCY, STOCK_ADVICE, STOCK_REPORT } from './shared-vocabulary';

const CONSUMER_RATE = `mortgage|refinance|refi|savings|CD|HELOC|loan|card|deposit|prime rate,
  mortgage|refinance|account|CD|HELOC|loan|card interest rate, high yield savings,
  money market account|rate, APY, APR cap, card APR|APRs|interest, home equity rate,
  I|savings bond rate, <number> year mortgage|fixed, mortgages hit|top|near`;

const FEDERAL_RESERVE = `Fed, FED, federal reserve, FOMC, jerome powell, warsh`;

const MONETARY_POLICY = `rate, hike, hiking, cut, cutting, pause, hold, inflation*, minutes,
  meeting, decision, tighten*, easing, hawk*, dove, dovish, monetary, policy, outlook,
  balance sheet, increase, next move, no hurry|rush, dissent*, dot plot, beige book,
  labor|job market, stands pat`;

const RATE_CHANGE = `interest rate, rate cut|hike|rise|decision, borrowing cost,
  cut|cutting|raise|raising|lower|lowering|hike|hold rates`;

const INFLATION_REPORT = `CPI, PCE, PPI, consumer|producer|wholesale price|inflation,
  core|US inflation, inflation report|data|rate|gauge|reading|number|expectation|figure|measure,
  inflation rise|rose|jump*|surge*|accelerat*|tick*|hit|climb*|heat*|pick*|spike*|soar*,
  inflation fall|fell|cool*|ease*|slow*|hold|held|remain*|stay*|dip|drop*|edge*|steady`;

/** A market report mentions rates as the cause of a price move. */
const MARKET_REPORT = `stock, shares, equities, wall street|st, dow, nasdaq, S&P, futures, gold,
  silver, copper, oil prices|rises|falls|settles, bonds rally, ${CRYPTOCURRENCY}, dollar, yen, euro,
  rupee, forex, FX, ETF, ETFs, nikkei, sensex, kospi, TSX, FTSE, ASX,
  asian|emerging|global|world market, indexes, sell off, selloff, rout, big tech, earnings`;

const OTHER_RATE = `utility, utilities, electric*, power, water, sewer, insurance, insurer, postal,
  USPS, freight, shipping, hotel, crime, birth, toll, gas company, imports,
  approval|suicide|death rate, tax|tariff|unemployment|jobless|delinquency|default rate, rigging`;

const FED_DECISION = `Fed|reserve cuts|raises|hikes|holds|lowers|keeps|leaves|halts|pauses,
  Fed|reserve chair|chairman`;

const ECONOMY = `interest, inflation, powell, trump, bank, economy, economist, jobs,
  US rate|interest|borrowing, borrower, consumer, america*`;

const CONSUMER_PRODUCT = `mortgage, HELOC, CD, CDs, savings account, saver, homebuyer, credit card,
  auto|car|student|personal|equity loan`;

const COST_OR_YIELD = `rate, APR, much interest, borrowing, CD|account earn, cost monthly|per`;

const BENEFIT_ADJUSTMENT = `COLA, COLAs, cost of living, inflation, security raise|increase,
  benefit|check increase|boost|rise, benefit|check will|to|could rise|increase`;

const MEASUREMENT = `<percent>, last month, year high|low, than expected`;

const OPINION_POLL = `poll, survey, approval, disapprov*`;

/** News of the Fed as an institution. */
const FED_GOVERNANCE = `renovation, headquarters, supreme|appeals court, subpoena*, mortgage fraud`;

export const RATES_RULES: KeywordRuleSet = {
  rules: [
    { required: [CONSUMER_RATE] },
    { required: ['social security, retiree, SSI', BENEFIT_ADJUSTMENT] },
    { required: ['<number> COLA, COLA <number>|estimate|forecast|announcement|increase'] },
    { required: [FEDERAL_RESERVE, MONETARY_POLICY], excluded: [MARKET_REPORT, FED_GOVERNANCE] },
    { required: ['powell', 'rates, inflation'], excluded: [MARKET_REPORT, OTHER_RATE] },
    { required: [FED_DECISION, 'rate'], excluded: [CRYPTOCURRENCY, STOCK_REPORT] },
    { required: [RATE_CHANGE, ECONOMY], excluded: [MARKET_REPORT, OTHER_RATE] },
    { required: [CONSUMER_PRODUCT, COST_OR_YIELD], excluded: [OTHER_RATE] },
    { required: [INFLATION_REPORT], excluded: [MARKET_REPORT] },
    {
      required: ['inflation', MEASUREMENT],
      excluded: [MARKET_REPORT, OPINION_POLL, 'amid inflation'],
    },
  ],
  excluded: [STOCK_ADVICE],
};
