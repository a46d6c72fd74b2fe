import type { KeywordRuleSet } from '../keyword-rule';
import { CONSUMER_WARNING, CRYPTOCURRENCY, FRAUD, MONEY, THEFT } from './shared-vocabulary';

const CRYPTO_CRIME = `${FRAUD}, ${THEFT}, heist, launder*, ponzi, phishing, pig butchering, drainer,
  illicit, extort*, robbery, wash trading`;

const LOSS = `hack, hacked, hacker, exploit, exploited, exploiter, drain*, breach, attacker, seize*,
  seizure, forfeit*`;

export const CRYPTO_RULES: KeywordRuleSet = {
  rules: [
    {
      required: [CRYPTOCURRENCY, CRYPTO_CRIME],
      excluded: ['bitcoin|crypto a fraud|scam|ponzi, is a fraud|scam|ponzi'],
    },
    { required: [CRYPTOCURRENCY, LOSS, MONEY] },
    {
      required: [
        CRYPTOCURRENCY,
        'charged, indict*, guilty, convicted, sentenc*, pardon*, extradit*, prosecutor',
      ],
    },
    { required: ['rug pull, crypto|cryptocurrency|bitcoin|defi hack|hacker|crime|criminal'] },
    {
      required: [
        'exchange, protocol, wallet, token, bridge, ledger, pool, vault',
        'hack, hacked, exploit, drain*',
        '<amount>',
      ],
    },
  ],
  excluded: [CONSUMER_WARNING],
};
