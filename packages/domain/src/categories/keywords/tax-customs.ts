import type { KeywordRuleSet } from '../keyword-rule';
import { CONSUMER_WARNING, ENFORCEMENT, FALSE_CLAIMS, PROSECUTION } from './shared-vocabulary';

const TAX_CRIME = `tax fraud*|evasion|evader|cheat|cheater|crime|offense|conspiracy|perjury,
  false|fraudulent|bogus|phony|fake|falsified|falsifying tax return|filing|refund|document|claim,
  false|fraudulent federal|income|corporate|individual tax|income, false|fraudulent return,
  tax refund|return|credit|preparer|preparation|shelter fraud, IRS fraud,
  abusive|illegal tax shelter, defraud* IRS, defraud*|obstruct* the IRS, evade|evaded|evading tax,
  cheat* on taxes, cheat* on his|her|their taxes`;

const CUSTOMS_CRIME = `customs|tariff|duty|trade|import fraud|evasion, tariff cheat|evader,
  transshipment scam|scheme|fraud, illegal transshipment`;

const TAX = `tax, IRS, internal revenue`;
const DUTY = `customs duty|law, duties, import duty, tariff, antidumping`;

const EVASION = `evade*, evading, evasion, dodg*, underreport*, unreported, underpa*, unpaid,
  fail|failed|failing|failure to pay|file|report|remit|collect|forward|withhold, hid, hide, hiding,
  conceal*, pocket*, smuggl*, not paying|filing|reporting`;

export const TAX_CUSTOMS_RULES: KeywordRuleSet = {
  rules: [
    { required: [TAX_CRIME] },
    { required: [CUSTOMS_CRIME] },
    { required: [TAX, EVASION, ENFORCEMENT] },
    {
      required: [DUTY, `${EVASION}, ${FALSE_CLAIMS}, fraud*, undervalu*, misclassif*`, ENFORCEMENT],
    },
    {
      required: [
        `tax preparer|preparation|scheme|charge|violation|case|conviction|count|loss|scam|refund,
        return preparer, employment|payroll tax, refund scheme|fraud, preparing tax|federal, conservation easement, employee retention, off the books, offshore account`,
        `${PROSECUTION}, admit*, bars, barred, injunction, shut down`,
      ],
      excluded: ['PPP, paycheck protection, unemployment'],
    },
    {
      required: [TAX, 'fraud*, defraud*, false, obstruct*', PROSECUTION],
      excluded: ['PPP, paycheck protection, unemployment, tax dollars'],
    },
    { required: ['income', EVASION, PROSECUTION] },
    { required: ['IRS, tax enforcement', 'fraud', ENFORCEMENT] },
    { required: ['employment|payroll|withholding tax', EVASION] },
  ],
  excluded: [CONSUMER_WARNING],
};
