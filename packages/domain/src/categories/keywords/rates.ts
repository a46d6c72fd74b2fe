import type { KeywordRuleSet } from '../keyword-rule';
import { CRYPTOCURRENCY, STOCK_ADVICE } from './shared-vocabulary';

const CONSUMER_RATE = `mortgage|refinance|refi|savings|CD|HELOC|loan|card|deposit|prime rate,
  mortgage|refinance|account|CD|HELOC|loan|card interest rate, high yield savings,
  money market account|rate, APY, APR cap, card APR|APRs|interest, home equity rate,
  I|savings bond rate, <number> year mortgage|fixed`;

const FEDERAL_RESERVE = `Fed, federal reserve, FOMC, jerome powell, warsh`;

const MONETARY_POLICY = `rate, hike, hiking, cut, cutting, pause, hold, inflation*, minutes,
  meeting, decision, tighten*, easing, hawk*, dove, dovish, monetary, policy, outlook,
  balance sheet, increase, next move, stands pat, no hurry|rush, dissent*, dot plot, beige book,
  labor|job market`;

const RATE_CHANGE = `interest rate, rate cut|hike|rise|decision, borrowing cost,
  cut|cutting|raise|raising|lower|lowering|hike|hold rates`;

const INFLATION_REPORT = `CPI, PCE, PPI, consumer|producer|wholesale price|inflation,
  core|US inflation, inflation report|data|rate|gauge|reading|number|expectation|figure|measure,
  inflation rise|rose|fall|fell|cool*|ease*|slow*|jump*|surge*|accelerat*|tick*|hit|climb*|hold|remain*|stay*|heat*`;

/** A market report mentions rates as the cause of a price move. */
const MARKET_REPORT = `stock, shares, equities, wall street|st, dow, nasdaq, S&P, futures, gold,
  silver, copper, bitcoin, BTC, crypto, ethereum, XRP, dollar, yen, euro, rupee, forex, FX, ETF,
  ETFs, nikkei, sensex, kospi, TSX, FTSE, ASX, asian|emerging|global|world market, indexes,
  sell off, selloff, earnings`;

const OTHER_RATE = `utility, utilities, electric*, power, water, sewer, insurance, insurer, postal,
  USPS, freight, shipping, hotel, crime, birth, tax|unemployment|jobless rate, rigging`;

export const RATES_RULES: KeywordRuleSet = {
  rules: [
    { required: [CONSUMER_RATE] },
    {
      required: [
        'social security, retiree, SSI',
        'COLA, COLAs, cost of living, inflation, benefit|check increase|boost|rise, check|benefit will|to|could rise|increase, security raise|increase',
      ],
    },
    { required: ['<number> COLA, COLA <number>, COLA estimate|forecast|announcement|increase'] },
    {
      required: [FEDERAL_RESERVE, MONETARY_POLICY],
      excluded: [MARKET_REPORT, 'fed up, grass|force|spoon|well|be|being|was|were fed'],
    },
    {
      required: [
        'Fed|reserve cuts|raises|hikes|holds|lowers|keeps|leaves|halts|pauses|chair|chairman',
        'rate',
      ],
      excluded: [CRYPTOCURRENCY],
    },
    {
      required: [
        RATE_CHANGE,
        'interest, inflation, powell, trump, bank, economy, economist, jobs, US, borrow*',
      ],
      excluded: [MARKET_REPORT, OTHER_RATE],
    },
    {
      required: [
        'mortgage, HELOC, CD, CDs, savings account, saver, homebuyer, credit card, auto|car|student|personal|equity loan',
        'rate, APR, much interest, borrowing',
      ],
      excluded: ['delinquency|default rate'],
    },
    { required: [INFLATION_REPORT], excluded: [MARKET_REPORT] },
    {
      required: ['inflation', '<percent>, last month, year high|low, than expected'],
      excluded: [MARKET_REPORT],
    },
  ],
  excluded: [STOCK_ADVICE],
};
