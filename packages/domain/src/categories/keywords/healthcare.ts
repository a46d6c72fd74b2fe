import type { KeywordRuleSet } from '../keyword-rule';
import { CONSUMER_WARNING, ENFORCEMENT, FRAUD, SCAM, THEFT } from './shared-vocabulary';

const HEALTH_PROGRAM = `medicare, medicaid, medi cal, masshealth, tenncare, mainecare, soonercare,
  AHCCCS, tricare, obamacare, ACA, affordable care act, CMS, healthcare, health care,
  health insurance|insurer|plan|benefit|program|fraud|funding, hospice, home health|care`;

const PROVIDER = `doctor, physician, surgeon, cardiologist, psychiatrist, psychologist, podiatrist,
  chiropract*, dentist, dental, nurse, nursing home|facility|facilities, therapist, therapy,
  pharma*, drugmaker, hospital, clinic, lab, laborator*, medical, behavioral health,
  health system|center|provider|company, telehealth, telemedicine, ambulance, patient, prescription,
  genetic test*, diagnostic, test|testing billing, DME, wound care|graft, skin substitute, autism,
  sober living|home, addiction|treatment center, urgent care`;

const BILLING_FRAUD = `false claim, kickback, overbill*, upcod*, stark law, medically unnecessary,
  billing fraud|scheme|scam|allegation, false|fraudulent|improper|phantom billing|claim,
  falsely|fraudulently|improperly billed|billing,
  unnecessary test|testing|procedure|surgeries|service`;

export const HEALTHCARE_RULES: KeywordRuleSet = {
  rules: [
    { required: [HEALTH_PROGRAM, FRAUD], excluded: [SCAM] },
    { required: [HEALTH_PROGRAM, BILLING_FRAUD] },
    { required: [HEALTH_PROGRAM, `${FRAUD}, ${THEFT}, scheme, billing, billed`, ENFORCEMENT] },
    { required: [PROVIDER, BILLING_FRAUD] },
    {
      required: [PROVIDER, 'fraud*, defraud*, bilk*', `${ENFORCEMENT}, $`],
      excluded: [
        `investor, investment, securities, PPP, relief, loan, unemployment, disability, romance,
        voter, election, visa, research, embezzl*`,
      ],
    },
  ],
  excluded: [CONSUMER_WARNING],
};
