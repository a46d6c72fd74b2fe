import type { KeywordRuleSet } from '../keyword-rule';
import { MONEY } from './shared-vocabulary';

const LUXURY_HOME = `mansion, megamansion, penthouse, townhouse, brownstone, villa, chateau`;

const HOME = `${LUXURY_HOME}, home, house, estate, ranch, compound, condo, apartment, loft, duplex,
  triplex, castle, farmhouse, bungalow, cottage, residence, retreat, pad, abode`;

const OWNER_ACTION = `lists|listed|relists|sells|sold|sell|list|relist|buys|bought|buy|purchases|purchased|unloads|offloads|snags|snaps|scoops|slashes|puts|asks|selling|flips|re`;

const SALE = `list, listed, listing, relist*, sell, sold, selling, sale, buy, bought, buyer, purchas*,
  unload*, offload*, snap|snapped|scoop up, hit|on the market, hits|on market, asks, asking,
  price cut, slash*`;

const FAMOUS_PERSON = `star, superstar, celebrity, actor, actress, singer, rapper, musician, rocker,
  comedian, supermodel, filmmaker, TV|show host, legend, icon, billionaire, mogul, tycoon, heiress,
  NFL, NBA, MLB, NHL, quarterback, hall of famer, oscar|grammy|emmy winner|winning, kardashian, jenner`;

/** Uses of "home", "house" and "estate" that are not one person's residence. */
const UNRELATED_CONTEXT = `white|auction|fashion|publishing|opera|waffle|full house, home depot|run|game|opener,
  home sales|prices|buyers|equity|loan|insurance|security|builder|improvement|theater|health,
  smart|nursing|funeral|mobile|care home, housing, mortgage, homebuyer, real estate firm|company|market|fund|stock,
  house republican|democrat|GOP|speaker|committee|bill|panel|race|seat|passes, governor 's mansion,
  prime day, black friday, stock, shares, murder*, killed, arrest*, police, lottery, jackpot`;

export const CELEBRITY_HOMES_RULES: KeywordRuleSet = {
  rules: [
    { required: [FAMOUS_PERSON, HOME, SALE, MONEY] },
    { required: [`@ @ 's, owned by @ @`, HOME, SALE, MONEY] },
    {
      required: [`@ @ ${OWNER_ACTION}`, HOME, MONEY],
      excluded: [
        `mansion|home|house|estate|penthouse|ranch|condo|couple|family|man|woman ${OWNER_ACTION}`,
      ],
    },
    { required: [`${FAMOUS_PERSON}, @ @ 's, @ @ lists|sells|buys|bought`, LUXURY_HOME, SALE] },
  ],
  excluded: [UNRELATED_CONTEXT],
};
