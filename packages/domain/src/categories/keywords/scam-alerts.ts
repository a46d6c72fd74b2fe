import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_WARNING,
  ENFORCEMENT,
  FRAUD,
  MONEY,
  SCAM,
  STOCK_REPORT,
  THEFT,
} from './shared-vocabulary';

const CONSUMER_FRAUD = `smishing, vishing, pig butchering, SIM swap*, check washing,
  elder|senior|romance|grandparent|sweepstakes|lottery|telemarketing|impostor|imposter fraud*|scheme,
  impersonation|deed|title|charity|online|cyber|phone|AI|deepfake|rental|ticket|contractor fraud,
  gift card fraud|draining|scheme, tech support fraud|scheme, home repair|improvement fraud,
  card|ATM|pump skim*, skimming device|scheme|ring|operation, financial exploitation,
  elder financial, business email compromise, debt relief scheme|operation,
  fraud prevention|awareness month|week|tip|seminar|workshop`;

const OLDER_ADULT = `elderly, elder, seniors, senior citizen, older adult|american, retiree, widow`;

const CONSUMER = `consumer, ${OLDER_ADULT}, resident, grandparent, victim, customer, shopper,
  homeowner, renter, traveler, driver, job seeker, you, your, yourself`;

const IMPERSONATION = `impersonat*, impostor, imposter, pose|posed|posing as,
  pretend*|claiming to be`;

const SCAM_METHOD = `text, email, phone, caller, robocall, QR code, gift card, gold bar, romance,
  dating, jury duty, toll, ${IMPERSONATION}, deepfake, phishing, online,
  scam center|centre|compound|call|ad|network|ring|operation`;

/** In these contexts "scam" is usually an insult, or has no consumer as its victim. */
const RHETORICAL_CONTEXT = `trump, biden, obama, vance, musk, newsom, mamdani, warren, sanders, GOP,
  MAGA, democrat, democratic, dem, republican, liberal, leftist, woke, election, voting, ballot,
  climate, green new, hoax, a|total|giant|complete scam, slam, blast, review, podcast, visa, asylum,
  immigration, marriage, green card, historical`;

const SECURITY_RESEARCH = `malware, ransomware, backdoor, trojan, RAT, APT, botnet, payload, loader,
  stealer, infostealer, CVE, vulnerabilit*, zero day, espionage, threat actor, npm, oauth, kit,
  phishing resistant|simulation, spear phishing, linked hacker|group, launches, unveils`;

const ENTERTAINMENT = `movie, film, documentary, docuseries, drama, thriller, episode, video game,
  GTA`;

export const SCAM_ALERTS_RULES: KeywordRuleSet = {
  rules: [
    { required: [CONSUMER_FRAUD] },
    { required: ['scammer, scammed'] },
    { required: [SCAM, CONSUMER_WARNING] },
    { required: [SCAM, SCAM_METHOD] },
    { required: [SCAM], excluded: [RHETORICAL_CONTEXT] },
    { required: [SCAM, `${CONSUMER}, lose, lost`], excluded: ['trump, democrat, republican, GOP'] },
    { required: [FRAUD, CONSUMER_WARNING], excluded: [RHETORICAL_CONTEXT] },
    {
      required: [FRAUD, OLDER_ADULT],
    },
    { required: [FRAUD, IMPERSONATION, `${CONSUMER}, ${MONEY}`] },
    { required: ['fraudster', CONSUMER], excluded: [RHETORICAL_CONTEXT] },
    {
      required: ['phishing', `${CONSUMER}, ${CONSUMER_WARNING}, user, warn, warning, fake`],
      excluded: [SECURITY_RESEARCH],
    },
    {
      required: [
        'identity theft|thieves|fraud',
        `${CONSUMER_WARNING}, you, your, advice, tip, prevent*`,
      ],
      excluded: [ENFORCEMENT],
    },
    {
      required: [
        `${IMPERSONATION}, fake, bogus, phony`,
        'FBI|FTC|IRS|police|sheriff|BBB|general warn|warning',
      ],
    },
    {
      required: [
        'impersonation, jury duty, romance, grandparent, sweepstakes, tech support',
        'scheme',
        ENFORCEMENT,
      ],
    },
    {
      required: [
        IMPERSONATION,
        'caller, demand* money|payment, gift card, lose|lost <amount>, out of <amount>',
      ],
    },
    {
      required: [
        'elderly|older victim|couple|woman|man|people|resident|customer',
        `${THEFT}, scheme`,
        MONEY,
      ],
    },
    { required: ['fraud', 'lose, lost, losses', `${CONSUMER}, americans, FTC`] },
    { required: ['skimmer', 'ATM, ATMs, gas, pump, store, police, card'] },
  ],
  excluded: [ENTERTAINMENT, STOCK_REPORT],
};
