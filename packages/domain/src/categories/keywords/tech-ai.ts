import type { KeywordRule, KeywordRuleSet } from '../keyword-rule';
import { MNA_RULES } from './mna';
import { MONEY, SPORTS, STOCK_ADVICE } from './shared-vocabulary';

const TECHNOLOGY = `AI, artificial intelligence, agentic, LLM, startup, start up, unicorn, tech,
  software, saas, cloud, cyber, cybersecurity, fintech, insurtech, edtech, healthtech, chip,
  chipmaker, semiconductor, robot*, humanoid, quantum, autonomous, self driving, app, analytics,
  neocloud, openai, anthropic, xai, spacex, databricks, perplexity, mistral, deepseek, coreweave,
  cerebras, stripe, waymo, anduril, nvidia, figma, canva, klarna, revolut, neuralink, tiktok,
  bytedance`;

/** Too broad for an acquisition, but typical of a company that raises venture capital. */
const PRODUCT = `platform, security, data, digital, automat*, agent, technology, technologies, labs,
  systems, computing, infrastructure, identity, satellite, space, spacecraft, drone, crypto,
  payment, developer, valuation, to build|scale|expand|bring, backed, led by, spinout, founder,
  venture, expansion, management`;

const FUNDRAISING = `raise|raised|raising|secure|land|nab|bag|close|snag|banks <millions>,
  raise|raised|raising over|nearly|about|another|almost|around <millions>,
  raise|raised|raising up|more to|than <millions>, raise|raised|raising funds|capital|at,
  to raise funding, <millions> funding|round|raise|fundraise|seed, <millions> in funding,
  talks for funding`;

const FUNDING_ROUND = `funding|seed|financing|investment round, seed|venture funding, pre seed,
  <millions> series A|B|C|D|E|F|G, series A|B|C|D|E|F|G round|funding|financing,
  from|of stealth with`;

/** Money that is raised or secured without selling equity. */
const OTHER_INCOME = `contract, grant, award, price target, charity, donat*, donor, gofundme,
  fundraiser, campaign, PAC, PACs, gala, nonprofit, school, student, university, midterm, election,
  kickstarter, bond, debt, loan, telethon, food bank, church, museum, senator, congressman,
  congresswoman, federal|state funding|funds,
  city|county|town|foundation|hospital raises|raised|secures|lands,
  lands|secures <millions> deal|order, inaugura*, transition team, relief, box office, chips act`;

const PUBLIC_OFFERING = `IPO, IPOs, initial public offering, go|goes|going public,
  market|nasdaq debut, direct listing, SPAC`;

const VALUATION = `<millions> valuation, valued at, valuation of|to <millions>, valuation target,
  values|valuing company|firm|startup|it|<name> at, dollar valuation, unicorn status`;

/** A listed company's valuation is its market capitalization, not the price of a funding round. */
const LISTED_COMPANY = `stock, shares, market, nasdaq, NYSE, nvidia, apple, microsoft, alphabet,
  amazon, meta, tesla, broadcom`;

const INVESTMENT = `invest <millions> in, invest up to <millions> in,
  <millions> investment|stake in`;

const ACQUISITION_RULES = MNA_RULES.rules.map(({ required, excluded = [] }): KeywordRule => ({
  required: [TECHNOLOGY, ...required],
  excluded: [...excluded, ...(MNA_RULES.excluded ?? [])],
}));

export const TECH_AI_RULES: KeywordRuleSet = {
  rules: [
    { required: [FUNDRAISING, TECHNOLOGY], excluded: [OTHER_INCOME] },
    { required: [FUNDING_ROUND], excluded: ['grant, application'] },
    { required: [FUNDRAISING, PRODUCT], excluded: [OTHER_INCOME] },
    { required: [INVESTMENT, 'startup, start up, openai, anthropic, xai'] },
    {
      required: [PUBLIC_OFFERING, `${TECHNOLOGY}, data center, crypto, platform`],
      excluded: ['acquisition corp|corporation'],
    },
    { required: [VALUATION, TECHNOLOGY, MONEY], excluded: [LISTED_COMPANY] },
    ...ACQUISITION_RULES,
  ],
  excluded: [STOCK_ADVICE, SPORTS],
};
