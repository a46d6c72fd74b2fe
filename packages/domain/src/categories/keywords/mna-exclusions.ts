export const OTHER_BUYER = `museum, zoo, library, army, navy, air force, pentagon, police, sheriff,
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
export const OTHER_PURCHASE = `${OTHER_BUYER}, ${GOODS}, ${SECURITIES}, ${REAL_ESTATE}`;

export const RETAIL_PURCHASE = `shares, stock, you, your, how, where, what, best, afford, want,
  need, people, fans, americans, home, house, estate, ranch`;

export const PRIVATE_HOME = `mansion, penthouse, estate, home for|in`;

/** Mergers, buyouts and takeovers in which no company changes hands. */
export const OTHER_MERGER = `black hole, galaxies, galactic, quasar, neutron, astronom*,
  political|opposition party|parties, politics, faction, parish, church, school,
  fire|water district, municipal*, lane, offers buyouts, FEMA, acquisition corp|corporation,
  greenland, gaza, national guard, kennedy center, milky way, linux, federal agencies`;

export const ELECTION = `senate, congress, governor, mayor, president, reelection, seat, olympics,
  world cup`;

export const STOCK_COMMENTARY = `analyst, odds, buzz, predict*, premarket, net worth, earnings call,
  retail investor|trader, trading volume, market cap|capitalization, all time high,
  sees <name> topping|hitting|reaching|worth`;

export const SPORTS_TEAM = `yankees, mets, dodgers, cubs, red|white sox, blue jays, braves, astros,
  phillies, padres, orioles, mariners, brewers, marlins, lakers, celtics, knicks, sixers, 76ers,
  mavericks, clippers, cavaliers, nuggets, raptors, pacers, hornets, grizzlies, warriors, 49ers,
  cowboys, steelers, packers, patriots, seahawks, broncos, bengals, ravens, eagles, chiefs, raiders,
  browns, vikings, bruins, canucks, oilers, blackhawks, penguins, maple leafs, canadiens, flyers,
  sabres, rangers`;

export const PLAYER_TRADE = `trade deadline|with|idea|rumor|package|proposal,
  in|via|blockbuster trade`;
