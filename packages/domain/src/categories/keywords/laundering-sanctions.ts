import type { KeywordRuleSet } from '../keyword-rule';
import { SANCTIONED_COUNTRY } from './other-countries';
import { ENFORCEMENT, MONEY, PROSECUTION, SPORTS } from './shared-vocabulary';

const LAUNDERING = `money launder*, AML, fincen, bank secrecy act, money mule,
  illicit finance|financing, terror|terrorist|terrorism financing|finance,
  unlicensed|illegal money transmit*|service|transfer, FATF, suspicious activity report,
  beneficial ownership rule|reporting|database, corporate transparency act`;

/** Figurative laundering, and AML as acute myeloid leukemia. */
const UNRELATED_CONTEXT = `leukemia, leukaemia, myeloid, relapsed, refractory, cancer, FDA,
  AML patient|treatment|drug|therapy, launder* its|his|her|their image|reputation`;

const ILLICIT_MONEY = `${MONEY}, ${ENFORCEMENT}, money, cash, fund, proceeds, profit, bank, firm,
  drug, cartel, criminal, fraud, scam, scheme, ring, network`;

const SANCTIONS = `sanction, sanctioned, sanctioning`;

const US_AUTHORITY = `US, united states, american, treasury, washington, white house, congress,
  senate, senator, house, state department, lawmaker, republican, democrat, GOP, DOJ, feds, trump,
  biden, vance, rubio, bessent, energy|commerce|state secretary`;

/** Courts, professional boards and leagues also impose sanctions. */
const DISCIPLINARY_CONTEXT = `${SPORTS}, lawyer, attorney, law firm, motion, contempt, misconduct,
  ethics, judge sanctions|threatens|orders|imposes|warns, deposition, defamation, discovery,
  frivolous, league, student, school, university, doping, board|bar|party sanctions,
  sanctions member|candidate|doctor, censure*`;

const SANCTIONS_PROGRAM = `OFAC, foreign assets control, specially designated, SDN list,
  related|terrorism|narcotics|proliferation|organizations designation,
  US|treasury|trump|secondary sanctions, US|treasury imposes|lifts|eases|issues sanctions,
  sanctions bill|waiver|relief|legislation|case|compliance|enforcement,
  sanctions evasion|evader|violation|busting`;

const SANCTIONS_TARGET = `${SANCTIONED_COUNTRY}, ICC, cartel, hezbollah, hamas, houthi`;

const DESIGNATION = `treasury targets|blacklists|designates, US blacklists`;

const VIOLATION = `evasion, evade*, evading, violat*, circumvent*, busting`;

/** A market report mentions sanctions as the cause of a price move. */
const OIL_REPORT = `oil climbs|gains|rises|jumps|falls|drops|slips|settles|steadies,
  oil prices climb|gain|rise|jump|fall|drop|dip|slip|hold`;

export const LAUNDERING_SANCTIONS_RULES: KeywordRuleSet = {
  rules: [
    { required: [LAUNDERING], excluded: [UNRELATED_CONTEXT] },
    { required: ['launder*', ILLICIT_MONEY], excluded: [UNRELATED_CONTEXT] },
    { required: [SANCTIONS_PROGRAM] },
    { required: [SANCTIONS, US_AUTHORITY], excluded: [DISCIPLINARY_CONTEXT] },
    { required: [SANCTIONS, `${US_AUTHORITY}, waive*, waiving`, SANCTIONS_TARGET] },
    {
      required: [SANCTIONS, VIOLATION, `${SANCTIONS_TARGET}, ${PROSECUTION}, <millions>`],
      excluded: [DISCIPLINARY_CONTEXT],
    },
    { required: [DESIGNATION, `${SANCTIONS_TARGET}, network`] },
    { required: ['export control', VIOLATION, ENFORCEMENT] },
  ],
  excluded: [OIL_REPORT],
};
