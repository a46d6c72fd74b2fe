import type { KeywordRuleSet } from '../keyword-rule';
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

const RETAIL_PURCHASE = `shares, stock, you, your, how, where, what, best, afford, want, need,
  people, fans, americans, home, house, estate, ranch`;

const PLAYER_TRADE = `trade deadline|with|idea|rumor|package|proposal, in|via|blockbuster trade`;

const STOCK_COMMENTARY = `analyst, odds, buzz, predict*, premarket, net worth, earnings call,
  retail investor|trader, trading volume, market cap|capitalization, all time high,
  sees <name> topping|hitting|reaching|worth`;

const SPORTS_TEAM = `yankees, mets, dodgers, cubs, red|white sox, blue jays, braves, astros,
  phillies, padres, orioles, mariners, brewers, marlins, lakers, celtics, knicks, sixers, 76ers,
  mavericks, clippers, cavaliers, nuggets, raptors, pacers, hornets, grizzlies, warriors, 49ers,
  cowboys, steelers, packers, patriots, seahawks, broncos, bengals, ravens, eagles, chiefs, raiders,
  browns, vikings, bruins, canucks, oilers, blackhawks, penguins, maple leafs, canadiens, flyers,
  sabres, rangers`;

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

const ELECTION = `senate, congress, governor, mayor, president, reelection, seat, olympics,
  world cup`;

const DEAL_REVIEWER = `antitrust, FTC, FCC, regulator, shareholders`;

const REVIEW_DECISION = `block, blocked, clear, cleared, approv*`;

const OTHER_BUYER = `museum, zoo, library, army, navy, air force, pentagon, police, sheriff,
  city council, fire department, land trust, conservancy,
  university|college|city|county|town|team acquires|buys,
  university|college|city|county|town to acquire|buy, ICE buys, DHS`;

const GOODS = `weapon, missile, fighter, warship, submarine, aircraft, jets, planes, tanks, soybean,
  beef, diesel, LNG, crude, barrels, buy|US oil|gas, buy <percent>, buy <number> percent, chips,
  GPUs, tickets, painting, rights, novel, documentary, film, thriller, comedy, drama, citizenship,
  infection, arms, boeing|airbus jet|plane|widebod*, computing power, cloud service|capacity,
  buy nuclear|power|electricity|carbon`;

const SECURITIES = `bond, in|of <name> debt, 's|medical|buy debt, senior notes, loan portfolio,
  buyback, buy back, acquires|buys|buy|in|of|more bitcoin, BTC, ETH`;

const REAL_ESTATE = `acquire|acquired|buy|more|of land, land deal, farmland, acre, territory,
  mansion, penthouse, condo, apartment, home for, mineral|mining claim,
  gold|copper|lithium project|property, office|industrial building|portfolio|property,
  shopping center, multifamily, buy|buys|acquires warehouse`;

/** Buyers and goods that make a purchase something other than a company deal. */
const OTHER_PURCHASE = `${OTHER_BUYER}, ${GOODS}, ${SECURITIES}, ${REAL_ESTATE}`;

/** Mergers, buyouts and takeovers in which no company changes hands. */
const OTHER_MERGER = `black hole, galaxies, galactic, quasar, neutron, astronom*,
  political|opposition party|parties, politics, faction, parish, church, school,
  fire|water district, municipal*, lane, offers buyouts, FEMA, acquisition corp|corporation,
  greenland, gaza, national guard, kennedy center, milky way, linux, federal agencies`;

const PRIVATE_HOME = `mansion, penthouse, estate, home for|in`;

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
    { required: ['to buy|acquire, buys, acquires', PRODUCER, PRICE], excluded: [PRIVATE_HOME] },
    { required: [BUYER_AND_TARGET], excluded: [...NOT_A_COMPANY, OTHER_NAMED_BUYER] },
    { required: [BID], excluded: [...NOT_A_COMPANY, ELECTION] },
    { required: ['<millions> bid|offer', 'reject*, rebuff*, sweeten*, accept*'] },
    { required: [DEAL_REVIEWER, REVIEW_DECISION, 'deal, purchase'], excluded: ['settlement'] },
  ],
  excluded: [STOCK_ADVICE, STOCK_COMMENTARY, SPORTS, SPORTS_TEAM, PLAYER_TRADE, OTHER_MERGER],
};

/** A price in the billions distinguishes the sale of a team from a player trade. */
export const TEAM_SALE_RULES: KeywordRuleSet = {
  rules: [{ required: [SPORTS_TEAM, 'sold, sale, to buy|sell|acquire', '<billions>'] }],
};
