import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  DATA_OR_DRUG_THEFT,
  DOLLAR_AMOUNT,
  ENFORCEMENT,
  FRAUD,
  FRAUD_OR_SCAM,
  PARTY_POLITICS,
  SCAM,
  THEFT,
} from './shared-vocabulary';

const BENEFIT_PROGRAM = `SNAP, snap fraud|benefit, EBT, WIC, TANF,
  food stamp|assistance|aid|benefit, welfare, unemployment, jobless benefit|claim|aid,
  social security, SSI, SSDI, supplemental security, PPP, paycheck protection, EIDL,
  economic injury, SBA, cares act, FEMA, HUD, FHA, section 8,
  covid|pandemic|coronavirus relief|aid|loan|assistance|fund|benefit,
  disaster|hurricane|wildfire|flood relief|aid|loan|assistance|fund|benefit,
  covid 19 relief|aid|loan|fund, relief fund|loan|program|money,
  public|government assistance|benefit, rental|housing assistance|voucher|aid|benefit|stabilization,
  student|financial aid, FAFSA, pell grant,
  disability|veteran|VA|survivor benefit|payment|compensation, federal|retirement benefit,
  veterans affairs, child nutrition, meal|nutrition|food program|scheme, feeding our future,
  government|federal fund|money, benefit|disability fraud*|cheat|theft|scheme, ghost student`;

/** Subjects that indicate a benefit program only next to fraud. */
const AID_SUBJECT = `covid, pandemic, coronavirus, daycare, childcare, day|child care, homeless*,
  social services, safety net`;

const MISUSE = `${FRAUD_OR_SCAM}, ${THEFT}, scheme, false, falsely, fake, faked, bogus, phony,
  falsif*, misspent, misus*, improperly, ineligible, lied, lying, illegally,
  dead|deceased mother|father|parent|relative, allegation`;

const STOLEN_BENEFIT = `SNAP, EBT, food stamp, ghost student,
  disability|unemployment|security|VA benefit`;

const POLICY_DISPUTE = `fact check, DOGE, states sue, withh*, cancel*, freeze, froze, terminat*,
  cuts`;

export const BENEFITS_RULES: KeywordRuleSet = {
  rules: [
    { required: [BENEFIT_PROGRAM, FRAUD] },
    {
      required: [BENEFIT_PROGRAM, MISUSE, ENFORCEMENT],
      excluded: [PARTY_POLITICS, DATA_OR_DRUG_THEFT, POLICY_DISPUTE],
    },
    {
      required: [STOLEN_BENEFIT, `${THEFT}, trafficking, skim*, faked, cash for`],
      excluded: [PARTY_POLITICS],
    },
    { required: [BENEFIT_PROGRAM, 'collected|collecting|cashed|cashing dead|deceased|late'] },
    { required: [AID_SUBJECT, FRAUD], excluded: ['vaccine, study, origin'] },
    { required: [AID_SUBJECT, `${SCAM}, scheme`, DOLLAR_AMOUNT, ENFORCEMENT] },
    { required: ['PPP loan|lawsuit|fund|money, paycheck protection, EIDL', ENFORCEMENT] },
  ],
  excluded: [CONSUMER_WARNING],
};
