import type { KeywordRuleSet } from '../keyword-rule';
import { CONSUMER_WARNING, ENFORCEMENT, PROSECUTION } from './shared-vocabulary';

const TAX_CRIME = `tax fraud*|evasion|evader|cheat|cheater|crime|offense|conspiracy|perjury,
  false|fraudulent|bogus|phony|fake|falsified|falsifying tax return|filing|refund|document|claim,
  false|fraudulent federal|income|corporate|individual tax|income, false|fraudulent return,
  tax refund|return|credit|preparer|preparation|shelter fraud, IRS fraud,
  abusive|illegal tax shelter, defraud* IRS, defraud*|obstruct* the IRS, evade|evaded|evading tax,
  cheat* on taxes`;

const CUSTOMS_CRIME = `customs|tariff|duty|trade|import fraud|evasion, tariff cheat|evader,
  transshipment scam|scheme|fraud, illegal transshipment`;

const TAX = `tax, IRS, internal revenue`;
const DUTY = `customs duty|law, duties, import duty, tariff, antidumping`;

const EVASION = `evade*, evading, evasion, dodg*, underreport*, unreported, underpa*, unpaid,
  fail|failed|failing|failure to pay|file|report|remit|collect, not paying|filing|reporting`;

export const TAX_CUSTOMS_RULES: KeywordRuleSet = {
  rules: [
    { required: [TAX_CRIME] },
    { required: [CUSTOMS_CRIME] },
    { required: [TAX, EVASION, ENFORCEMENT] },
    { required: [DUTY, `${EVASION}, fraud*, false claims, undervalu*, misclassif*`, ENFORCEMENT] },
    {
      required: [
        `tax preparer|preparation|scheme|charge|violation|case|conviction|count|loss|scam|refund,
        return preparer, employment|payroll tax, refund scheme|fraud`,
        `${PROSECUTION}, admit*, barred, injunction, shut down`,
      ],
      excluded: ['PPP, paycheck protection, unemployment'],
    },
    {
      required: [TAX, 'fraud*, defraud*, false, hiding, conceal*, obstruct*', PROSECUTION],
      excluded: ['PPP, paycheck protection, unemployment, tax dollars'],
    },
    { required: ['income', `${EVASION}, hiding, conceal*`, PROSECUTION] },
    { required: ['IRS, tax enforcement', 'fraud', ENFORCEMENT] },
  ],
  excluded: [CONSUMER_WARNING],
};
