import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  ENFORCEMENT,
  FALSE_CLAIMS,
  FRAUD,
  PROSECUTION,
} from './shared-vocabulary';

const TAX_CRIME = `tax fraud*|evasion|evader|cheat|cheater|crime|offense|conspiracy|perjury,
  false|fraudulent|bogus|phony|fake|falsified|falsifying tax return|filing|refund|document|claim,
  false|fraudulent federal|income|corporate|individual tax|income, false|fraudulent return,
  tax refund|return|credit|preparer|preparation|shelter fraud, IRS fraud,
  abusive|illegal tax shelter, defraud*|cheat* IRS, defraud*|cheat*|obstruct* the IRS,
  evade|evaded|evading tax, cheat* on taxes, cheat* on his|her|their taxes`;

const CUSTOMS_CRIME = `customs|tariff|duty|trade|import fraud|evasion, tariff cheat|evader,
  transshipment scam|scheme|fraud, illegal transshipment`;

const TAX = `tax, IRS, internal revenue`;
const DUTY = `customs duty|law, duties, import duty, tariff, antidumping`;

const EVASION = `evade*, evading, evasion, dodg*, underreport*, unreported, underpa*, unpaid,
  fail|failed|failing|failure to pay|file|report|remit|collect|forward|withhold, hid, hide, hiding,
  conceal*, pocket*, smuggl*, not paying|filing|reporting, skim*`;

const TAX_CASE = `tax preparer|preparation|scheme|charge|violation|case|trial|conviction|count|loss,
  tax scam|refund, return preparer, refund scheme|fraud, preparing tax|federal,
  conservation easement, employee retention, off the books, offshore account, back taxes`;

const EMPLOYMENT_TAX = `employment|payroll|withholding tax`;

const INJUNCTION = `bars, barred, injunction, shut down`;

/** Preparers also commit benefit fraud, collectors embezzle, and "tax dollars" are spending. */
const PUBLIC_SPENDING = `PPP, paycheck protection, unemployment, tax dollars,
  tax assessor|collector`;

export const TAX_CUSTOMS_RULES: KeywordRuleSet = {
  rules: [
    { required: [TAX_CRIME] },
    { required: [CUSTOMS_CRIME] },
    { required: [TAX, EVASION, ENFORCEMENT], excluded: ['evading police|arrest'] },
    { required: [EMPLOYMENT_TAX, `${EVASION}, ${PROSECUTION}`] },
    { required: [DUTY, `${EVASION}, undervalu*, misclassif*`, ENFORCEMENT] },
    { required: [DUTY, `${FRAUD}, ${FALSE_CLAIMS}`, ENFORCEMENT] },
    { required: [TAX_CASE, `${PROSECUTION}, ${INJUNCTION}, admit*`], excluded: [PUBLIC_SPENDING] },
    { required: [TAX, `${FRAUD}, false, obstruct*`, PROSECUTION], excluded: [PUBLIC_SPENDING] },
    { required: ['income', EVASION, PROSECUTION] },
    { required: ['IRS, tax enforcement', FRAUD, ENFORCEMENT] },
  ],
  excluded: [CONSUMER_WARNING],
};
