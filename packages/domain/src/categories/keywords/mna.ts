import type { KeywordRuleSet } from '../keyword-rule';
import { SPORTS, STOCK_ADVICE } from './shared-vocabulary';

const DEAL = `merger, megamerger, M&A,
  takeover bid|offer|deal|talk|approach|battle|interest|target|proposal,
  buyout bid|deal|talk|proposal, leveraged|management buyout, hostile|unsolicited bid|offer,
  take|go private, be taken private, to|will acquire, acquires, <millions> combination|tie,
  acquired by, acquisition of|by|talk|deal|offer|agreement|bid, all stock|cash deal,
  business combination, agree|agreed|talk|deal|offer|bid|plan to buy|merge|combine,
  possible|potential|proposed|planned takeover|acquisition|buyout, to merge with, merges with`;

const DEAL_NOUN = `acquisition, acquire*, acquiring, takeover, buyout, to merge, merged, merging,
  tie up, divest*`;

const DEAL_CONTEXT = `<millions>, billion, deal, credit union, complet*, close, closed, closing,
  announc*, approv*, clear, block*, finaliz*, antitrust, regulator, FTC, FCC, DOJ, shareholder,
  private equity, company, firm, startup, rival, bank, spectrum, explor*, talk`;

const PURCHASE = `to buy|sell|purchase, buys, sells, buying, sold, bought, sale of, snap|scoop up,
  bid for`;

const BUSINESS = `unit to|for|in|from, division, subsidiary, business to|for|in|from, company, firm,
  startup, start up, maker, chipmaker, drugmaker, rival, chain, operator, provider, insurer, lender,
  retailer, biotech, brand, publisher, majority|controlling stake, private equity, <millions> deal`;

/** Things other than companies that are bought, merged or taken over. */
const UNRELATED_CONTEXT = `greenland, acquire|acquired|buy|more|of land, land acquisition|deal,
  farmland, acre, territory, nuclear weapon, missile, fighter, warship, submarine, aircraft, jets,
  tanks, weapon, citizenship, infection, hospital|locally|community acquired, black hole, galaxy,
  galaxies, quasar, neutron, talent|customer|user|language|data acquisition, museum, zoo, library,
  army, navy, air force, police, sheriff, city council, church, lane,
  employee|worker|voluntary|contract buyout, offers buyouts, acquisition corp|corporation,
  post merger, painting, rights, novel, documentary, party, parties, faction, parish, school,
  district, municipal*, acquires|buys|buy|in|of|more bitcoin, BTC, ETH, buyback, buy back, bond,
  soybean, beef, diesel, LNG, crude, barrel, buy <percent>, chips, GPUs, ticket, mansion, penthouse,
  condo, apartment, home for, street|teen|federal|state|military|government|account takeover`;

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

export const MNA_RULES: KeywordRuleSet = {
  rules: [
    { required: [DEAL] },
    { required: ['<name> takeover|buyout of <name>'] },
    { required: [DEAL_NOUN, DEAL_CONTEXT] },
    { required: [PURCHASE, BUSINESS, '<millions>'], excluded: [RETAIL_PURCHASE] },
    {
      required: [
        'to buy, buys, <name> buying',
        'startup, rival, maker, firm, majority|controlling stake',
      ],
      excluded: [RETAIL_PURCHASE],
    },
    {
      required: [
        '<name> to buy, <name> buys, sold to <name>',
        'for|in|at <millions>, for about|nearly|over <millions>, for up to <millions>',
      ],
      excluded: [RETAIL_PURCHASE],
    },
    {
      required: [
        'explore|exploring|weigh|weighing|consider|considering|nears sale, explore|exploring|weigh|weighing a|potential|possible sale',
      ],
    },
    {
      required: ['<millions> deal|bid|offer for <name>, bidding war for <name>'],
      excluded: [RETAIL_PURCHASE],
    },
    {
      required: [
        'antitrust, FTC, FCC, regulator, shareholders',
        'block, blocked, clear, cleared, approv*',
        'deal, purchase',
      ],
      excluded: ['plea, settlement'],
    },
    { required: ['reject*, rebuff*, sweeten*, accept*', '<millions> bid|offer'] },
  ],
  excluded: [STOCK_ADVICE, STOCK_COMMENTARY, SPORTS, SPORTS_TEAM, PLAYER_TRADE, UNRELATED_CONTEXT],
};
