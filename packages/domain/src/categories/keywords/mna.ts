import type { KeywordRuleSet } from '../keyword-rule';
import { MONEY, SPORTS, STOCK_ADVICE } from './shared-vocabulary';

const DEAL = `merger, megamerger, M&A,
  takeover bid|offer|deal|talk|approach|battle|interest|target|proposal,
  buyout bid|deal|talk|proposal, leveraged|management buyout, hostile|unsolicited bid|offer,
  take|go|going private deal|bid|offer|transaction, to|will acquire, acquires, acquired by,
  acquisition of|by|talk|deal|offer|agreement|bid, all stock|cash deal, business combination,
  agree|agreed|talk|deal|offer|bid|plan to buy|merge|combine,
  possible|potential|proposed|planned takeover|acquisition|buyout, to merge with, merges with`;

const DEAL_NOUN = `acquisition, acquire*, acquiring, takeover, buyout, merge, merged, merging,
  tie up, divest*`;

const DEAL_CONTEXT = `${MONEY}, deal, complet*, close, closed, closing, announc*, approv*, clear,
  block*, finaliz*, antitrust, regulator, FTC, FCC, DOJ, shareholder, private equity, company, firm,
  startup, rival, bank, spectrum, explor*, talk`;

const PURCHASE = `to buy|sell|purchase, buys, sells, buying, sold, bought, sale of, snap|scoop up,
  bid for`;

const BUSINESS = `unit to|for|in|from, division, subsidiary, business to|for|in|from, company, firm,
  startup, start up, maker, chipmaker, drugmaker, rival, chain, operator, provider, insurer, lender,
  retailer, biotech, brand, publisher, majority|controlling stake, private equity, $ deal`;

/** Things other than companies that are bought, merged or taken over. */
const UNRELATED_CONTEXT = `greenland, acquire|acquired|buy|more|of land, land acquisition|deal,
  farmland, acre, territory, nuclear weapon, missile, fighter, warship, submarine, aircraft, jets,
  tanks, weapon, citizenship, infection, hospital|locally|community acquired, black hole, galaxy,
  galaxies, quasar, neutron, talent|customer|user|language|data acquisition, museum, painting,
  rights, novel, documentary, party, parties, faction, parish, school, district, municipal*,
  bitcoin, BTC, ETH, buyback, buy back, bond, soybean, beef, diesel, LNG, crude, barrel, buy %,
  chips, GPUs, ticket, mansion, penthouse, condo, apartment, home for,
  street|teen|federal|state|military|government|account takeover`;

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
    { required: ['@ takeover|buyout of @'] },
    { required: [DEAL_NOUN, DEAL_CONTEXT] },
    { required: [PURCHASE, BUSINESS, MONEY], excluded: ['share, stock, you, your'] },
    {
      required: ['to buy, buys', 'startup, rival, maker, firm, majority|controlling stake'],
      excluded: ['share, stock, you, your'],
    },
    {
      required: ['@ to buy, @ buys, sold to @', 'for|in $, for about|nearly|over $, for up to $'],
      excluded: ['share, stock, you, your, how, where, home, house, estate, ranch'],
    },
    {
      required: [
        'explore|exploring|weigh|weighing|consider|considering|nears sale, explore|exploring|weigh|weighing a|potential|possible sale',
      ],
    },
  ],
  excluded: [STOCK_ADVICE, STOCK_COMMENTARY, SPORTS, SPORTS_TEAM, PLAYER_TRADE, UNRELATED_CONTEXT],
};
