import type { KeywordRuleSet } from '../keyword-rule';
import { ENFORCEMENT, FRAUD_OR_SCAM, PROSECUTION } from './shared-vocabulary';

const LAW_FIRM_SOLICITATION = `lead plaintiff,
  shareholder|stockholder|investor|deadline|investigation alert|notice|reminder,
  class action alert|reminder|notice, investor|shareholder rights, opportunity to lead|join,
  secure counsel, investor|shareholder|stockholder who purchased|suffered,
  investor|shareholder who lost money, investor|shareholder with losses|loss|substantial,
  on behalf of investors|shareholders|stockholders, contact the firm,
  fair price|deal for shareholders|its|their, fair to shareholders, securities class action,
  fraud class action, rosen law, ROSEN, pomerantz, levi korsinsky, glancy prongay, bragar eagel,
  faruqi, kessler topaz, robbins geller|LLP, hagens berman, bronstein gewirtz, schall law,
  kahn swick, halper sadeh, bleichmar, johnson fistel, kirby mcinerney, block leviton,
  gross|portnoy law, monteverde associates, ademi, claimsfiler, class action firm,
  discuss your|their rights, free consultation, investors have until,
  fraud investigation into <name> inc|corp|corporation, contact <name> law, merger investigation,
  investigates|investigating proposed|whether|fairness sale|merger|acquisition|of`;

const LAW_FIRM = `law firm|office|group, LLP, PLLC`;

const STOCK_NOTICE = `<number> shares, <number> ordinary|common shares,
  new stake|position|holding|shares in, stock position|holding,
  shares|stock sold|bought|acquired|purchased by, shares|stock newly,
  acquires|purchases|buys|sells shares of|in,
  stake|position|holding raised|lowered|boosted|trimmed|lifted|increased|decreased|reduced|cut by,
  raises|lowers|boosts|trims|lifts|grows|increases|decreases|reduces|lessens position|holding,
  has|holds|takes|acquires|buys|purchases <amount> position|holding, has|holds|takes <amount> stake,
  short interest, insider buying|selling|buys|sells,
  sells|sold|buys|purchases|acquires <amount> in|of stock|shares,
  consensus|average rating|recommendation, form 4|8|83|85|144, 13F, 10b5,
  insider trading activity|policy|window|alert, options chain, head to head,
  financial|critical comparison|contrast|survey, declares dividend|monthly|quarterly,
  52 week high|low, trading up|down <percent>, moving average,
  reports first|second|third|fourth quarter, additional shares, quiet|lockup period, lock up period,
  shares gap up|down`;

const MARKET_RESEARCH = `CAGR, market size, market research|forecast|analysis|outlook report,
  market worth <amount>|USD, market to reach|hit|surpass|exceed <amount>|USD, market valued at,
  market growing at, market to witness, market set|poised for explosive|rapid|strong|growth,
  market <number> <number>, market projected|expected|poised|set|forecast to reach|grow|witness,
  market is booming|thriving, forecast to <number>, industry analysis, market report <number>,
  market is going`;

const PRODUCT_MARKET = `software|solutions|services|advisory market`;

const ADVERTISEMENT = `sponsored content|post, promo|bonus|coupon|referral code, presale,
  scam or legit, legit or scam, legit or a scam, recovery service|expert|company, online casino,
  <percent> off, <amount> off, save <amount>|<percent> on|for, best tax relief|software, webinar,
  wins award, top workplace, new|next|best|top crypto coin|token|to|under,
  phase <number> sells|nears, hire a hacker, crypto|bitcoin recovery`;

const PRODUCT_LAUNCH = `launches, unveils, debuts, introduces, adds, expands, brings, partners with,
  integrates`;

const COMPLIANCE_PRODUCT = `platform, solution, tool, software, suite,
  fraud detection|defense|protection, scam detection|defense, risk scoring, transaction monitoring`;

/** The Department of Justice publishes vacancies among its releases. */
const JOB_TITLE = `assistant united states attorney, trial attorney, paralegal specialist,
  law student volunteer, senior deputy chief`;

const SHAREHOLDER = `investors, shareholders, stockholders, NASDAQ, NYSE`;

const APPEAL = `remind*, encourag*, notif*, alerts, urges, urged`;

const SHAREHOLDER_CASE = `class action, lawsuit, deadline, investigat*, losses`;

const OFFICIAL_ACTION = `SEC, FINRA, CFTC, FTC, DOJ, FBI, IRS, fincen, treasury, regulator,
  antitrust, attorney general, police, judge, to pay|settle, settles`;

const APPOINTMENT = `appoints, appointed, names, named, hires, adds, joins, promotes, new`;

const SPECIALIST_ROLE = `M&A|AML|compliance partner|chief|head|officer|lawyer, head of M&A|AML`;

const LISTED_SHARE = `<name> stock, the|its|these stock, NASDAQ|NYSE :, : NASDAQ|NYSE`;

const SPECULATION = `?, could, may, should, why, how, what, sees, forecast, warns`;

export const PROMOTION_RULES: KeywordRuleSet = {
  rules: [
    { required: [LAW_FIRM_SOLICITATION], excluded: [OFFICIAL_ACTION] },
    {
      required: [LAW_FIRM, `${SHAREHOLDER}, securities`, `${APPEAL}, ${SHAREHOLDER_CASE}`],
      excluded: [PROSECUTION],
    },
    { required: [SHAREHOLDER, APPEAL, SHAREHOLDER_CASE], excluded: [OFFICIAL_ACTION] },
    {
      required: [SHAREHOLDER, 'contact, securities law violation, class period'],
      excluded: [OFFICIAL_ACTION],
    },
    { required: [LAW_FIRM, 'investigates, investigating', 'claim, data breach'] },
    { required: ['lost|lose money', 'class action, join, securities'] },
    { required: [STOCK_NOTICE], excluded: [PROSECUTION] },
    {
      required: [LISTED_SHARE, SPECULATION],
      excluded: [ENFORCEMENT, FRAUD_OR_SCAM, 'tax, insider'],
    },
    { required: [MARKET_RESEARCH] },
    { required: [PRODUCT_MARKET, 'trends, growth, forecast, key players, global'] },
    { required: [ADVERTISEMENT], excluded: [ENFORCEMENT, 'recovery scam'] },
    {
      required: [PRODUCT_LAUNCH, COMPLIANCE_PRODUCT],
      excluded: [OFFICIAL_ACTION, '<millions>, acqui*'],
    },
    { required: [JOB_TITLE], excluded: [PROSECUTION] },
    { required: [SPECIALIST_ROLE, APPOINTMENT], excluded: [ENFORCEMENT] },
  ],
};
