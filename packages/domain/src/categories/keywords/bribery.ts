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

export const BRIBERY_RULES: KeywordRuleSet = {
  rules: [
    {
      required: [CORRUPTION_CRIME],
      excluded: ['voter, kid, toddler, player, game, season, star, movie, film, it|is|as a bribe'],
    },
    { required: [CORRUPTION_CRIME, PROSECUTION] },
    {
      required: ['corruption', CORRUPTION_CASE],
      excluded: ['memory|data corruption, of minor, of a minor'],
    },
    { required: ['corrupt', PROSECUTION] },
    { required: [POSITION_OF_TRUST, THEFT, `${MONEY}, fund, money`, ENFORCEMENT] },
    { required: ['treasurer, bookkeeper', THEFT, ENFORCEMENT] },
    {
      required: [
        PUBLIC_OFFICIAL,
        'extortion, graft, quid pro quo, straw donor, illegal gratuit*, took|taking|accept* cash, misus* public|campaign|city|county|of',
        PROSECUTION,
      ],
    },
  ],
};
