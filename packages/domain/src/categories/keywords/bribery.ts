import type { KeywordRuleSet } from '../keyword-rule';
import { ENFORCEMENT, MONEY, PROSECUTION, THEFT } from './shared-vocabulary';

const CORRUPTION_CRIME = `brib*, kickback, embezzl*, FCPA, foreign corrupt practices, bid rigging,
  rig|rigged|rigging bid, public corruption, honest services, influence peddling,
  pay to play scheme`;

/** "Corruption" without one of these is usually a political accusation. */
const CORRUPTION_CASE = `${PROSECUTION}, charge, trial, case, probe, investigation, inquiry, jury,
  verdict, raid, subpoena*, sting, scandal, scheme, allegation, alleged, crackdown, FBI, feds`;

const PUBLIC_OFFICIAL = `mayor, councilman, councilwoman, councilmember, council member, alderman,
  commissioner, lawmaker, congressman, congresswoman, state senator|representative,
  former|ex sheriff|official|judge`;

const POSITION_OF_TRUST = `${PUBLIC_OFFICIAL}, treasurer, bookkeeper, comptroller, controller, CFO,
  chief financial officer, accountant, office|finance|payroll|business manager,
  executive|finance director, clerk, superintendent, trustee,
  former|ex employee|executive|director|president, union president|official|leader,
  from employer|nonprofit|church|charity|union|company|client, from his|her|former employer,
  public|campaign fund`;

const FIGURATIVE_BRIBE = `voter, kid, toddler, player, game, season, star, movie, film,
  it|is|as a bribe`;

const OTHER_CORRUPTION = `memory|data corruption, of minor, of a minor`;

const ABUSE_OF_OFFICE = `extortion, graft, quid pro quo, straw donor, illegal gratuit*,
  took|taking|accept* cash, misus* public|campaign|city|county|of`;

export const BRIBERY_RULES: KeywordRuleSet = {
  rules: [
    { required: [CORRUPTION_CRIME], excluded: [FIGURATIVE_BRIBE] },
    { required: [CORRUPTION_CRIME, ENFORCEMENT] },
    { required: ['corruption', CORRUPTION_CASE], excluded: [OTHER_CORRUPTION] },
    { required: ['corrupt', PROSECUTION] },
    { required: [THEFT, POSITION_OF_TRUST, `${MONEY}, fund, money`, ENFORCEMENT] },
    { required: [THEFT, 'treasurer, bookkeeper', ENFORCEMENT] },
    { required: [ABUSE_OF_OFFICE, PUBLIC_OFFICIAL, PROSECUTION] },
  ],
};
