import type { KeywordRuleSet } from '../keyword-rule';
import { SANCTIONED_COUNTRY } from './other-countries';
import { ENFORCEMENT, SPORTS } from './shared-vocabulary';

const LAUNDERING = `money launder*, launder, laundered, launderer, laundering, AML, fincen,
  bank secrecy act, money mule, illicit finance|financing,
  terror|terrorist|terrorism financing|finance, unlicensed|illegal money transmit*|service|transfer,
  FATF, suspicious activity report, beneficial ownership rule|reporting|database,
  corporate transparency act`;

const FIGURATIVE_LAUNDERING = `reputation|image|data|information|citation|content launder*,
  launder* its|his|her|their image|reputation`;

const SANCTIONS = `sanction, sanctioned, sanctioning`;

const US_AUTHORITY = `US, united states, american, treasury, washington, white house, congress,
  senate, senator, house, state department, lawmaker, republican, democrat, GOP, DOJ, feds, trump,
  biden, vance, rubio, bessent, energy|commerce|state secretary`;

/** Courts, professional boards and leagues also impose sanctions. */
const DISCIPLINARY_CONTEXT = `${SPORTS}, lawyer, attorney, law firm, motion, contempt, misconduct,
  ethics, judge sanctions|threatens|orders|imposes|warns, deposition, defamation, discovery,
  frivolous, league, student, school, university, doping`;

export const LAUNDERING_SANCTIONS_RULES: KeywordRuleSet = {
  rules: [
    { required: [LAUNDERING], excluded: [FIGURATIVE_LAUNDERING] },
    {
      required: [
        'OFAC, foreign assets control, specially designated, SDN list, related|terrorism|narcotics|proliferation|organizations designation',
      ],
    },
    { required: [US_AUTHORITY, SANCTIONS], excluded: [DISCIPLINARY_CONTEXT] },
    { required: ['US|treasury|trump sanctions'] },
    { required: [US_AUTHORITY, SANCTIONS, `${SANCTIONED_COUNTRY}, ICC, cartel`] },
    {
      required: [SANCTIONS, 'evasion, evade*, evading, violat*, circumvent*, busting'],
      excluded: [DISCIPLINARY_CONTEXT],
    },
    {
      required: [
        'secondary sanctions, sanctions bill|waiver|relief|legislation|case|compliance|enforcement',
      ],
    },
    { required: ['export control', 'violat*, evade*, evading', ENFORCEMENT] },
    { required: [SANCTIONS, 'waive*, waiving', SANCTIONED_COUNTRY] },
    {
      required: [
        'treasury targets|blacklists|designates, US blacklists',
        `${SANCTIONED_COUNTRY}, cartel, network, hezbollah, hamas, houthi`,
      ],
    },
  ],
};
