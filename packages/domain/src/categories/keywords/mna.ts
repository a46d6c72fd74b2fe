import type { KeywordRuleSet } from '../keyword-rule';
import { SPORTS, STOCK_ADVICE } from './shared-vocabulary';

const DEAL = `merger, megamerger, M&A,
  takeover bid|offer|deal|talk|approach|battle|interest|target|proposal,
  buyout bid|deal|talk|proposal, leveraged|management buyout, hostile|unsolicited bid|offer,
  take|go private, be taken private, <millions> combination|tie,
  acquisition talk|deal|offer|agreement|bid, all stock|cash deal, business combination,
  agree|agreed|talk|deal|offer|bid|plan to merge|combine,
  possible|potential|proposed|planned takeover|acquisition|buyout, to merge with, merges with,
  explore|exploring|weigh|weighing|consider|considering|nears sale,
  explore|exploring|weigh|weighing a|potential|possible sale`;

const DEAL_NOUN = `acquisition, acquire*, acquiring, takeover, buyout, to merge, merged, merging,
  tie up, divest*`;

const DEAL_CONTEXT = `<millions>, billion, deal, agree, agreed, credit union, complet*, close,
  closed, closing, announc*, approv*, clear, block*, finaliz*, antitrust, regulator, FTC, FCC, DOJ,
  shareholder, private equity, company, firm, startup, rival, bank, spectrum, explor*, talk`;

const PURCHASE = `to buy|sell|purchase, buys, sells, buying, sold, bought, sale of, snap|scoop up,
  bid for`;

const BUSINESS = `unit to|for|in|from, division, subsidiary, business to|for|in|from, company, firm,
  startup, start up, maker, chipmaker, drugmaker, rival, chain, operator, provider, insurer, lender,
  retailer, biotech, brand, publisher, majority|controlling stake, private equity, <millions> deal`;

const RETAIL_PURCHASE = `share, stock, you, your, how, where, what, best, afford, want, need,
  people, fans, americans, home, house, estate, ranch`;

const PLAYER_TRADE = `trade deadline|with|idea|rumor|package|proposal, in|via|blockbuster trade`;

const STOCK_COMMENTARY = `analyst, odds, buzz, predict*, premarket, net worth`;

const SPORTS_TEAM = `yankees, mets, dodgers, cubs, red|white sox, blue jays, braves, astros,
  phillies, padres, orioles, mariners, brewers, marlins, lakers, celtics, knicks, sixers, 76ers,
  mavericks, clippers, cavaliers, nuggets, raptors, pacers, hornets, grizzlies, warriors, 49ers,
  cowboys, steelers, packers, patriots, seahawks, broncos, bengals, ravens, eagles, chiefs, raiders,
  browns, vikings, bruins, canucks, oilers, blackhawks, penguins, maple leafs, canadiens, flyers,
  sabres, rangers`;

const ACQUISITION = `to|will acquire, acquires, acquired by, acquisition of|by,
  agree|agreed|talk|deal|offer|bid|plan to buy, <name> takeover|buyout of <name>`;

const NAMED_BUYER = `<name>|move|set|seek|look to buy, <name> buys|buying, sold to <name>`;

const TARGET_COMPANY = `startup, rival, maker, firm, majority|controlling stake`;

const PRICE = `for|in|at <millions>, for about|nearly|over <millions>, for up to <millions>`;

const BID = `<millions> deal|bid|offer for <name>, bidding war for <name>`;

const DEAL_REVIEWER = `antitrust, FTC, FCC, regulator, shareholders`;

const REVIEW_DECISION = `block, blocked, clear, cleared, approv*`;

/** Buyers and goods that make a purchase something other than a company deal. */
const OTHER_PURCHASE = `museum, zoo, library, army, navy, air force, police, sheriff, city council,
  greenland, acquire|acquired|buy|more|of land, land acquisition|deal, farmland, acre, territory,
  weapon, missile, fighter, warship, submarine, aircraft, jets, tanks, citizenship, infection,
  hospital|locally|community acquired, talent|customer|user|language|data acquisition, painting,
  rights, novel, documentary, acquires|buys|buy|in|of|more bitcoin, BTC, ETH, buyback, buy back,
  bond, soybean, beef, diesel, LNG, crude, barrels, buy <percent>, chips, GPUs, tickets, mansion,
  penthouse, condo, apartment, home for, mineral|mining claim, gold|copper|lithium project|property,
  fire department, land trust, conservancy, university|college|city|county|town|team acquires|buys,
  university|college|city|county|town to acquire|buy, office|industrial building|portfolio|property,
  shopping center, multifamily`;

/** Mergers, buyouts and takeovers in which no company changes hands. */
const OTHER_MERGER = `black hole, galaxies, galactic, quasar, neutron, astronom*,
  political|opposition party|parties, faction, parish, church, school, fire|water district,
  municipal*, lane, employee|worker|voluntary|contract buyout, offers buyouts,
  acquisition corp|corporation, post merger,
  street|teen|federal|state|military|government|account takeover`;

const NOT_A_COMPANY = [OTHER_PURCHASE, RETAIL_PURCHASE];

export const MNA_RULES: KeywordRuleSet = {
  rules: [
    { required: [DEAL] },
    { required: [ACQUISITION], excluded: [OTHER_PURCHASE] },
    { required: [DEAL_NOUN, DEAL_CONTEXT], excluded: [OTHER_PURCHASE] },
    { required: [PURCHASE, BUSINESS, '<millions>'], excluded: NOT_A_COMPANY },
    { required: [NAMED_BUYER, `${TARGET_COMPANY}, ${PRICE}`], excluded: NOT_A_COMPANY },
    { required: [BID], excluded: NOT_A_COMPANY },
    { required: ['<millions> bid|offer', 'reject*, rebuff*, sweeten*, accept*'] },
    { required: [DEAL_REVIEWER, REVIEW_DECISION, 'deal, purchase'], excluded: ['settlement'] },
  ],
  excluded: [STOCK_ADVICE, STOCK_COMMENTARY, SPORTS, SPORTS_TEAM, PLAYER_TRADE, OTHER_MERGER],
};
