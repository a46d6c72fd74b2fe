import type { KeywordRuleSet } from '../keyword-rule';
import { PERSON_NAME } from './given-names';

const LUXURY_HOME = `mansion, megamansion, penthouse, townhouse, brownstone, villa, chateau`;

const HOME = `${LUXURY_HOME}, home, house, estate, ranch, compound, condo, apartment, loft, duplex,
  triplex, castle, farmhouse, bungalow, cottage, residence, retreat, pad, abode`;

const SALE = `list, listed, listing, relist*, sell, sold, selling, sale, buy, bought, buyer,
  purchas*, unload*, offload*, snap|snapped|scoop up, hit|on|off the market, hits|on market,
  pays|paid|drops|spends <millions> for|on, returns to market, asks, asking, price cut,
  cut|drop|lower price, cut|drop|lower the price, slash*`;

const FAMOUS_PERSON = `star, superstar, celebrity, actor, actress, singer, rapper, musician, rocker,
  comedian, supermodel, filmmaker, TV|show host, legend, icon, billionaire, mogul, tycoon, heiress,
  NFL, NBA, MLB, NHL, quarterback, coach, pitcher, slugger, golfer, author, novelist, chef,
  influencer, hall of famer, oscar|grammy|emmy winner|winning, kardashian, jenner, founder, CEO,
  oprah, rihanna, adele, madonna, cher, beyonce, drake, eminem, diddy, shakira, zendaya, bezos,
  zuckerberg, musk, obama, childhood home`;

/** Uses of "home", "house" and "estate" that are not one person's residence. */
const UNRELATED_CONTEXT = `white|auction|fashion|publishing|opera|waffle|full house,
  home depot|run|game|opener,
  home sales|prices|buyers|equity|loan|insurance|security|builder|improvement|theater|health,
  smart|nursing|funeral|mobile|care home, housing, mortgage, homebuyer,
  real estate firm|company|market|fund|stock,
  house republican|democrat|GOP|speaker|committee|bill|panel|race|seat|passes, governor 's mansion,
  prime day, black friday, stock, shares, murder*, killed, arrest*, police, lottery, jackpot,
  burglar*, destroyed, burned, lawsuit`;

/** Automated property reports, commercial deals, and places in the possessive. */
const PROPERTY_REPORT = `single family, bedroom home|house|residence|condo sells|sold,
  estate transfer|transaction, apartment|condo complex|building|community|tower|project|portfolio,
  <number> unit, developer, LLC, resort, median,
  beach|county|city|island|valley|area|york|air|francisco|diego 's, inspired,
  's most|priciest|largest`;

const OWNER = `${PERSON_NAME}, ${FAMOUS_PERSON}, <name> <name> 's, owned by <name> <name>`;

const OWNER_ACTION = `<name> <name> list|relist|sell|buy|bought|unloads|offloads,
  <name> <name> listed|sold his|her|their|a|<name>|<millions>`;

/** In a title-case headline, these subjects would pass for a name. */
const UNNAMED_SUBJECT = `mansion|home|house|estate|penthouse|ranch|condo list*|sell*|sold|bought,
  lists|sells for|at|in, couple|family|man|woman list*|sell*|sold|buy|bought, To list|sell|buy`;

export const CELEBRITY_HOMES_RULES: KeywordRuleSet = {
  rules: [
    { required: [HOME, OWNER, SALE, '<millions>, on|hits the market'] },
    { required: [LUXURY_HOME, OWNER, SALE] },
    { required: [FAMOUS_PERSON, 'lists, relists, sells, buys', 'home, ranch, condo'] },
    { required: [HOME, OWNER_ACTION, '<millions>'], excluded: [UNNAMED_SUBJECT] },
  ],
  excluded: [UNRELATED_CONTEXT, PROPERTY_REPORT],
};
