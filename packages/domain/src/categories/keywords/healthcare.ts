import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  DATA_OR_DRUG_THEFT,
  DOLLAR_AMOUNT,
  ENFORCEMENT,
  FALSE_CLAIMS,
  FRAUD,
  FRAUD_OR_SCAM,
  PROSECUTION,
  THEFT,
} from './shared-vocabulary';

const HEALTH_PROGRAM = `medicare, medicaid, medi cal, masshealth, tenncare, mainecare, soonercare,
  AHCCCS, tricare, obamacare, ACA, affordable care act, CMS, healthcare, health care,
  health insurance|insurer|plan|benefit|program|fraud|funding, hospice, home health|care`;

const PROVIDER = `doctor, physician, surgeon, cardiologist, psychiatrist, psychologist, podiatrist,
  chiropract*, dentist, dental, nurse, nursing home|facility|facilities, therapist, therapy,
  pharma*, drugmaker, hospital, clinic, lab, laborator*, medical, behavioral health,
  health system|center|provider|company, telehealth, telemedicine, ambulance, patient, prescription,
  genetic test*, diagnostic, test|testing billing, DME, wound care|graft, skin substitute, autism,
  sober living|home, addiction|treatment center, urgent|senior|personal care, adult day`;

const BILLING_FRAUD = `${FALSE_CLAIMS}, kickback, risk adjustment|score,
  false|invalid|unsupported diagnos*|prescription|timesheet, illegal|improper|paid referral,
  overbill*, upcod*, stark law, medically unnecessary, billing fraud|scheme|scam|allegation,
  false|fraudulent|improper|phantom billing, fraudulent|improper claim,
  falsely|fraudulently|improperly billed|billing,
  unnecessary test|testing|procedure|surgeries|service, never provided|performed|rendered|dispensed,
  not provided|performed|rendered, referring doctor|physician`;

const OTHER_CRIME = `investor, investment, securities, PPP, relief, loan, unemployment, disability,
  romance, voter, election, visa, research, embezzl*, murder, distribut*, trafficking, fentanyl,
  oxycodone, naturalization, immigration, bank|bankruptcy|mortgage fraud, sexual`;

const SUSPECT_BILLING = `scheme, billing, billed, falsif*, inflated, inflating, takedown`;

export const HEALTHCARE_RULES: KeywordRuleSet = {
  rules: [
    { required: [HEALTH_PROGRAM, FRAUD] },
    { required: [HEALTH_PROGRAM, BILLING_FRAUD] },
    {
      required: [HEALTH_PROGRAM, `${FRAUD_OR_SCAM}, ${THEFT}, ${SUSPECT_BILLING}`, ENFORCEMENT],
      excluded: [DATA_OR_DRUG_THEFT],
    },
    {
      required: ['medicare, medicaid, tricare', 'to settle|resolve, settles', DOLLAR_AMOUNT],
      excluded: [DATA_OR_DRUG_THEFT],
    },
    { required: [PROVIDER, BILLING_FRAUD] },
    { required: [PROVIDER, FRAUD, `${ENFORCEMENT}, <amount>`], excluded: [OTHER_CRIME] },
    { required: [PROVIDER, 'scheme', '<millions>', PROSECUTION], excluded: [OTHER_CRIME] },
  ],
  excluded: [CONSUMER_WARNING],
};
