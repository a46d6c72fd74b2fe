import type { KeywordRuleSet } from '../keyword-rule';
import { FOREIGN_LEADER } from './foreign-institutions';
import { ENFORCEMENT, MONEY, PROSECUTION, SCAM, THEFT } from './shared-vocabulary';

const CORRUPTION_CRIME = `bribery, embezzl*, FCPA, foreign corrupt practices, bid rigging,
  rig|rigged|rigging bid, public corruption, honest services, influence peddling,
  pay to play scheme, theft in office`;

/** Both words have everyday senses, so they need a case or a transaction. */
const ILLICIT_PAYMENT = `brib*, kickback`;

const TRANSACTION = `scheme, scandal, took, taking, accept*, solicit*, paid, <amount> in`;

/** "Corruption" without one of these is usually a political accusation. */
const CORRUPTION_CASE = `${PROSECUTION}, charge, trial, case, probe, investigation, inquiry, jury,
  verdict, raid, subpoena*, sting, scandal, scheme, allegation, FBI, feds`;

const PUBLIC_OFFICIAL = `mayor, councilman, councilwoman, councilmember, council member, alderman,
  commissioner, lawmaker, congressman, congresswoman, state senator|representative,
  former|ex sheriff|official|judge, sheriff indicted|charged|convicted|sentenced`;

const POSITION_OF_TRUST = `${PUBLIC_OFFICIAL}, treasurer, bookkeeper, comptroller, controller, CFO,
  chief financial officer, accountant, office|finance|payroll|business manager,
  executive|finance director, city|town|county|court|village clerk, superintendent, principal,
  trustee, fire chief, PTA, PTO, booster club, former|ex employee|executive|director|president,
  union president|official|leader, from employer|nonprofit|church|charity|union|company|client,
  from his|her|former employer, public|campaign fund`;

const FIGURATIVE_BRIBE = `voter, player, game, season, movie, film,
  is|as|to|like|legalized bribery`;

const ABUSE_OF_OFFICE = `extortion, graft, quid pro quo, straw donor, illegal gratuit*,
  took|taking|accept* cash, public|taxpayer money|funds, misus* public|campaign|city|county|of`;

const VIOLENT_CRIME = `murder*, shooting, robbed, robbery, DUI, DWI`;

/** Theft whose victim is not the suspect's employer or the public, or whose object is not money. */
const OTHER_THEFT = `${SCAM}, elderly, identity theft, trade secret, data, retail theft`;

export const BRIBERY_RULES: KeywordRuleSet = {
  rules: [
    { required: [CORRUPTION_CRIME], excluded: [FIGURATIVE_BRIBE] },
    {
      required: [`${CORRUPTION_CRIME}, ${ILLICIT_PAYMENT}`, ENFORCEMENT],
      excluded: ['brib* voters'],
    },
    { required: [ILLICIT_PAYMENT, TRANSACTION] },
    // A US official's comment does not make a foreign leader's case a US story.
    { required: ['corruption', CORRUPTION_CASE], excluded: [FOREIGN_LEADER, 'protest*'] },
    { required: ['corrupt', 'sentenced, indicted, pleads guilty'] },
    {
      required: [THEFT, POSITION_OF_TRUST, `${MONEY}, fund, money`, ENFORCEMENT],
      excluded: [OTHER_THEFT],
    },
    { required: [THEFT, 'treasurer, bookkeeper', ENFORCEMENT] },
    { required: ['misappropriat*', POSITION_OF_TRUST] },
    { required: [ABUSE_OF_OFFICE, PUBLIC_OFFICIAL, PROSECUTION] },
  ],
  excluded: [VIOLENT_CRIME],
};
