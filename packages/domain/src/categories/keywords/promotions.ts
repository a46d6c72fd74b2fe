import type { KeywordRuleSet } from '../keyword-rule';
import { PROSECUTION } from './shared-vocabulary';

const LAW_FIRM_SOLICITATION = `lead plaintiff,
  shareholder|stockholder|investor|deadline|investigation alert|notice|reminder,
  class action alert|reminder|notice, investor|shareholder rights, opportunity to lead|join,
  secure counsel, investor|shareholder|stockholder who lost|purchased|suffered|bought,
  investor|shareholder with losses|loss|substantial,
  on behalf of investors|shareholders|stockholders, encouraged|urged to contact, contact the firm,
  fair price|deal for shareholders|its|their, fair to shareholders, securities class action,
  fraud class action, rosen law, ROSEN, pomerantz, levi korsinsky, glancy prongay, bragar eagel,
  faruqi, kessler topaz, robbins geller|LLP, hagens berman, bronstein gewirtz, schall law,
  kahn swick, halper sadeh, bleichmar, johnson fistel, kirby mcinerney, block leviton,
  gross|portnoy law, monteverde associates, ademi, claimsfiler, class action firm,
  discuss your|their rights, lost money on|in, merger investigation,
  investigates|investigating proposed|whether|fairness sale|merger|acquisition|of`;

const LAW_FIRM = `law firm|office|group, LLP, PLLC`;

const STOCK_NOTICE = `<number> shares, <number> ordinary|common shares,
  new stake|position|holding|shares in, stock position|holding,
  shares|stock sold|bought|acquired|purchased by, shares|stock newly,
  acquires|purchases|buys|sells shares of|in,
  stake|position|holding raised|lowered|boosted|trimmed|lifted|increased|decreased|reduced|cut by,
  raises|lowers|boosts|trims|lifts|grows|increases|decreases|reduces|lessens position|holding,
  has|holds|takes <amount> stake|position|holding, short interest,
  insider buying|selling|buys|sells, <amount> in stock|shares,
  consensus|average rating|recommendation, form 4|8|144, 13F, 10b5,
  insider trading activity|policy|window|alert, options chain, stock price news`;

const MARKET_RESEARCH = `CAGR, market size, market research|forecast|analysis|outlook report,
  market worth <amount>|USD, market to reach|hit|surpass|exceed <amount>|USD,
  market projected|expected|poised|set|forecast to reach|grow|witness,
  market share trends|growth|analysis, key players, market is booming|thriving,
  forecast to <number>, industry analysis, market report <number>`;

const ADVERTISEMENT = `sponsored content|post, promo|bonus|coupon|referral code, presale,
  scam or legit, legit or scam, legit or a scam, recovery service|expert|company, online casino,
  <percent> off, <amount> off, VPN`;

const PRODUCT_LAUNCH = `launches, unveils, debuts, introduces, expands, brings, partners with,
  integrates`;

const COMPLIANCE_PRODUCT = `platform, solution, tool, software, suite, fraud|scam detection|defense,
  risk scoring, transaction monitoring`;

/** The Department of Justice publishes vacancies among its releases. */
const JOB_TITLE = `assistant united states attorney, trial attorney, paralegal specialist,
  law student volunteer`;

export const PROMOTION_RULES: KeywordRuleSet = {
  rules: [
    {
      required: [LAW_FIRM_SOLICITATION],
      excluded: [
        'SEC, FINRA, CFTC, FTC, DOJ, antitrust, attorney general, to pay|settle, settles, judge',
      ],
    },
    {
      required: [
        LAW_FIRM,
        'investor, shareholder, stockholder, securities',
        'remind*, encourag*, urge*, announc*, investigat*, deadline, notif*, class action',
      ],
    },
    {
      required: [
        'remind*, encourag*, notif*, alerts, urges, urged',
        'investors, shareholders, stockholders',
        'class action, lawsuit, deadline, investigation, losses',
      ],
    },
    { required: [STOCK_NOTICE] },
    { required: [MARKET_RESEARCH] },
    { required: [ADVERTISEMENT] },
    {
      required: [
        'investors, shareholders, stockholders, NASDAQ, NYSE',
        'contact, securities law violation, fraud investigation|lawsuit deadline, class period',
      ],
    },
    { required: [JOB_TITLE], excluded: [PROSECUTION] },
    {
      required: [PRODUCT_LAUNCH, COMPLIANCE_PRODUCT],
      excluded: [
        '<millions>, acqui*, IRS, FTC, FBI, SEC, fincen, treasury, attorney general, police',
      ],
    },
  ],
};
