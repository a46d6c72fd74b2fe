import type { KeywordRuleSet } from '../keyword-rule';
import {
  CONSUMER_ADVICE,
  CONSUMER_WARNING,
  ENFORCEMENT,
  FRAUD_OR_SCAM,
  MONEY,
  PARTY_POLITICS,
  PROSECUTION,
  SCAM,
  SPORTS,
  STOCK_REPORT,
  THEFT,
} from './shared-vocabulary';

const CONSUMER_FRAUD = `smishing, vishing, pig butchering, SIM swap*, check washing, scammer,
  scammed, elder|senior|romance|grandparent|impostor|imposter fraud*|scheme,
  sweepstakes|lottery|telemarketing fraud*|scheme,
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
  dating, jury duty, toll, ${IMPERSONATION}, deepfake, phishing, online, scam target*,
  scam center|centre|compound|call|ad|network|ring|operation`;

/** In these contexts "scam" is usually an insult, or has no consumer as its victim. */
const RHETORICAL_CONTEXT = `${PARTY_POLITICS}, biden, obama, vance, musk, newsom, mamdani, warren,
  sanders, MAGA, democratic, dem, liberal, leftist, woke, election, voting, ballot, climate,
  green new, hoax, a|total|giant|complete|great|greatest|biggest scam, SCAM, slam, blast, review,
  podcast, visa, asylum, immigration, marriage, green card, insurance scam, IT worker, laptop farm`;

const SECURITY_RESEARCH = `malware, ransomware, backdoor, trojan, RAT, APT, botnet, payload, loader,
  stealer, infostealer, CVE, vulnerabilit*, zero day, espionage, threat actor, npm, oauth, kit,
  spear phishing, linked hacker|group, launches, unveils`;

const ENTERTAINMENT = `movie, film, documentary, drama, thriller, episode, video game, GTA,
  musical`;

const SCAM_PRETEXT = `impersonation, jury duty, romance, grandparent, sweepstakes, tech support`;

const FAKE = `fake, bogus, phony`;

const FAKE_MESSAGE = `fake|bogus|phony call|text|email|letter|website|invoice|QR,
  text|email|letter|call is|are fake, fake <name> text|email|call,
  spoofed|spoofing call|number|phone`;

const PAYMENT_DEMAND = `caller, demand* money|payment, gift card, lose|lost <amount>,
  out of <amount>`;

const OLDER_VICTIM = `elderly|older victim|couple|woman|man|people|resident|customer,
  vulnerable adult`;

const ADVICE = `${CONSUMER_WARNING}, you, your, advice, tip, prevent*`;

const VICTIM_LOSS = `lose|lost <amount>, life savings, steal*|drain* your money|savings|account`;

export const SCAM_ALERTS_RULES: KeywordRuleSet = {
  rules: [
    { required: [CONSUMER_FRAUD] },
    { required: [SCAM], excluded: [RHETORICAL_CONTEXT, SPORTS] },
    // An insult is nearly always singular.
    { required: ['scams'], excluded: ['climate, slam, blast, visa, asylum'] },
    { required: [SCAM, `${CONSUMER_WARNING}, ${SCAM_METHOD}`] },
    { required: [SCAM, `${CONSUMER}, lose, lost, ticket`], excluded: [PARTY_POLITICS] },
    { required: [FRAUD_OR_SCAM, CONSUMER_WARNING], excluded: [RHETORICAL_CONTEXT] },
    { required: [FRAUD_OR_SCAM, OLDER_ADULT] },
    { required: [FRAUD_OR_SCAM, IMPERSONATION, `${CONSUMER}, ${MONEY}`] },
    { required: ['fraud', 'lose, lost, losses', `${CONSUMER}, americans, FTC`] },
    { required: ['fraudsters', CONSUMER], excluded: [RHETORICAL_CONTEXT] },
    { required: ['phishing', `${CONSUMER}, ${ADVICE}, user, fake`], excluded: [SECURITY_RESEARCH] },
    { required: ['identity theft|thieves|fraud', ADVICE], excluded: [PROSECUTION] },
    {
      required: [`${IMPERSONATION}, ${FAKE_MESSAGE}`, 'warn, warning, DMV, toll'],
      excluded: [SECURITY_RESEARCH, RHETORICAL_CONTEXT],
    },
    {
      required: [FAKE, CONSUMER_ADVICE, 'text, email, call, letter, website'],
      excluded: [SECURITY_RESEARCH],
    },
    { required: [IMPERSONATION, PAYMENT_DEMAND] },
    { required: [FAKE, VICTIM_LOSS] },
    { required: ['fraud alert', `${CONSUMER}, ${SCAM_METHOD}, bank, credit, police, fake`] },
    { required: ['contractor, roofer', 'deposit, homeowner', `${FRAUD_OR_SCAM}, ${THEFT}`] },
    { required: [SCAM_PRETEXT, 'scheme', ENFORCEMENT] },
    { required: [OLDER_VICTIM, `${THEFT}, scheme, exploit*`, MONEY] },
    { required: ['skimmer', 'ATM, ATMs, gas station, pump, store, police, card'] },
  ],
  excluded: [ENTERTAINMENT, STOCK_REPORT],
};
