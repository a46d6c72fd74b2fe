import type { KeywordRuleSet } from '../keyword-rule';
import { ENFORCEMENT, MONEY, PROSECUTION, THEFT } from './shared-vocabulary';

const CORRUPTION_CRIME = `brib*, kickback, embezzl*, FCPA, foreign corrupt practices, bid rigging,
  rig|rigged|rigging bid, public corruption, honest services, influence peddling,
  pay to play scheme`;

/** "Corruption" without one of these is usually a political accusation. */
const CORRUPTION_CASE = `${PROSECUTION}, charge, trial, case, probe, investigation, inquiry, jury,
  verdict, raid, subpoena*, sting, scandal, scheme, allegation, alleged, crackdown, FBI, feds`;

const POSITION_OF_TRUST = `treasurer, bookkeeper, comptroller, controller, CFO,
  chief financial officer, accountant, office|finance|payroll|business manager,
  executive|finance director, clerk, mayor, councilman, councilwoman, councilmember, commissioner,
  superintendent, trustee, lawmaker,
  former|ex sheriff|official|employee|executive|director|president, union president|official|leader,
  from employer|nonprofit|church|charity|union|company|client, from his|her|former employer,
  public|campaign fund`;

export const BRIBERY_RULES: KeywordRuleSet = {
  rules: [
    { required: [CORRUPTION_CRIME], excluded: ['voter, kid, toddler, player, game, season'] },
    { required: [CORRUPTION_CRIME, PROSECUTION] },
    {
      required: ['corruption', CORRUPTION_CASE],
      excluded: ['memory|data corruption, of minor, of a minor'],
    },
    { required: ['corrupt', PROSECUTION] },
    { required: [POSITION_OF_TRUST, THEFT, `${MONEY}, fund, money`, ENFORCEMENT] },
  ],
};
