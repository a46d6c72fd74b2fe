import type { KeywordRuleSet } from '../keyword-rule';
import {
  ELECTION,
  OTHER_BUYER,
  OTHER_MERGER,
  OTHER_PURCHASE,
  PLAYER_TRADE,
  PRIVATE_HOME,
  RETAIL_PURCHASE,
  SPORTS_TEAM,
  STOCK_COMMENTARY,
} from './mna-exclusions';
import { PARTY_POLITICS, SPORTS, STOCK_ADVICE } from './shared-vocabulary';

const DEAL = `merger, megamerger, M&A,
  takeover bid|offer|deal|talk|approach|battle|interest|target|proposal,
  buyout bid|deal|talk|proposal, leveraged|management buyout, hostile|unsolicited bid|offer,
  take|go private, be taken private, <millions> combination,
  acquisition talk|deal|offer|agreement|bid, all stock|cash deal, business combination,
  agree|agreed|talk|deal|offer|bid|plan|want to merge|combine, could|may|formally merge,
  possible|potential|proposed|planned takeover|acquisition|buyout, to merge with, merges with,
  explore|exploring|weigh|weighing|consider|considering|nears sale,
  explore|exploring|weigh|weighing a|potential|possible|<millions> sale, itself up for sale`;

const DEAL_NOUN = `acquisition, acquire*, acquiring, takeover, buyout, to merge|combine, merged,
  merging, tie up, divest*`;

const DEAL_CONTEXT = `<millions>, billion, deal, agree, agreed, credit union, complet*, close,
  closed, closing, announc*, approv*, clear, block*, finaliz*, antitrust, regulator, FTC, FCC, DOJ,
  shareholder, private equity, company, firm, startup, rival, bank, spectrum, explor*, talk`;

const PURCHASE = `to buy|sell|purchase, buys, sells, buying, sold, bought, sale of, up for sale,
  snap|scoop up, bid for`;

const BUSINESS = `unit to|for|in|from, division, operations, assets, subsidiary,
  business to|for|in|from, company, firm, startup, start up, maker, chipmaker, drugmaker, rival,
  chain, operator, provider, insurer, lender, retailer, biotech, brand, publisher,
  majority|controlling stake, private equity, <millions> deal`;

const ACQUISITION = `to|will acquire, acquires, acquired by, acquisition of|by,
  completes|closes purchase of <name>, completes|closes <millions> purchase of <name>,
  agree|agreed|talk|deal|offer|bid|plan to buy, <name> takeover|buyout of <name>`;

const NAMED_BUYER = `<name>|move|set|seek|look to buy, <name> buys|buying, <name> is buying,
  sold to <name>`;

const TARGET_COMPANY = `startup, rival, maker, firm, majority|controlling stake`;

/** Nouns that identify a company even beside goods, as in "aircraft parts maker". */
const PRODUCER = `maker, manufacturer, producer, supplier, builder, operator, studio, startup`;

const PRICE = `for|in|at <millions>, for about|nearly|over <millions>, for up to <millions>`;

const BID = `<millions> deal|bid|offer for <name>, bidding war for <name>,
  raises|drops|sweetens|withdraws|wins|submits bid|offer for <name>`;

const DEAL_REVIEWER = `antitrust, FTC, FCC, regulator, shareholders`;

const REVIEW_DECISION = `block, blocked, clear, cleared, approv*`;

const BUYER_AND_TARGET = `<name>|owner|parent to buy <name>`;

/** In a title-case headline, which capitalizes "Buy", every word passes for a name. */
const OTHER_NAMED_BUYER = `Buy, BUY, US, ${PARTY_POLITICS}`;

const NOT_A_COMPANY = [OTHER_PURCHASE, RETAIL_PURCHASE];

export const MNA_RULES: KeywordRuleSet = {
  rules: [
    { required: [DEAL] },
    { required: [ACQUISITION], excluded: [OTHER_PURCHASE] },
    { required: [DEAL_NOUN, DEAL_CONTEXT], excluded: [OTHER_PURCHASE] },
    {
      required: [PURCHASE, BUSINESS, '<millions>, deal|agrees|talks to sell'],
      excluded: NOT_A_COMPANY,
    },
    { required: [NAMED_BUYER, `${TARGET_COMPANY}, ${PRICE}`], excluded: NOT_A_COMPANY },
    {
      required: ['to buy|acquire, buys, acquires', PRODUCER, PRICE],
      excluded: [PRIVATE_HOME, OTHER_BUYER, 'shares, stock'],
    },
    { required: [BUYER_AND_TARGET], excluded: [...NOT_A_COMPANY, OTHER_NAMED_BUYER] },
    { required: [BID], excluded: [...NOT_A_COMPANY, ELECTION] },
    { required: ['<millions> bid|offer', 'reject*, rebuff*, sweeten*, accept*'] },
    { required: [DEAL_REVIEWER, REVIEW_DECISION, 'deal, purchase'], excluded: ['settlement'] },
  ],
  excluded: [STOCK_ADVICE, STOCK_COMMENTARY, SPORTS, SPORTS_TEAM, PLAYER_TRADE, OTHER_MERGER],
};

/** A price in the billions distinguishes the sale of a team from a player trade. */
export const TEAM_SALE_RULES: KeywordRuleSet = {
  rules: [
    {
      required: [SPORTS_TEAM, 'sold, sale, to buy|sell|acquire', '<billions>'],
      excluded: [OTHER_PURCHASE],
    },
  ],
};
