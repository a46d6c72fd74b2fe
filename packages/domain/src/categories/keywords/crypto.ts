import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  CRYPTOCURRENCY,
  DOLLAR_AMOUNT,
  FRAUD_OR_SCAM,
  MONEY,
  THEFT,
} from './shared-vocabulary';

const CRYPTO_CRIME = `${FRAUD_OR_SCAM}, ${THEFT}, heist, launder*, ponzi, phishing, pig butchering,
  drainer, illicit, extort*, robbery, wash trading, pump and dump`;

const LOSS = `hack, hacked, hacker, exploit, exploited, exploiter, drained, draining,
  drain <amount>, breach, attacker, seize*, seizure, forfeit*`;

const CRYPTO_INSULT = `bitcoin|crypto|is a fraud|scam|ponzi`;

const COURT_EVENT = `charged, indict*, guilty, convicted, sentenc*, pardon*, extradit*, prosecutor`;

const CRYPTO_SERVICE = `exchange, protocol, wallet, token, bridge, ledger, pool, vault`;

export const CRYPTO_RULES: KeywordRuleSet = {
  rules: [
    { required: [CRYPTOCURRENCY, CRYPTO_CRIME], excluded: [CRYPTO_INSULT] },
    { required: [CRYPTOCURRENCY, LOSS, MONEY], excluded: ['could have'] },
    { required: [CRYPTOCURRENCY, 'hack, hacked', 'exchange, north korea*, lazarus, FBI'] },
    { required: [CRYPTOCURRENCY, COURT_EVENT] },
    { required: ['rug pull, crypto|cryptocurrency|bitcoin|defi hack|hacker|crime|criminal'] },
    {
      required: [
        CRYPTO_SERVICE,
        'hack, hacked, hacker, exploit, drained, <amount> drain',
        DOLLAR_AMOUNT,
      ],
    },
  ],
  excluded: [CONSUMER_WARNING],
};
