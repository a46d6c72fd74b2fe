import type { KeywordRuleSet } from '../keyword-rule';
import { MONEY, STOCK_REPORT } from './shared-vocabulary';
import { US_COMPANY, US_STATE } from './united-states';

const SETTLEMENT = `settle, settled, settlement, settling`;

const PAYMENT = `${SETTLEMENT}, to|will|must pay, pays, secure, secured, recover, recovered,
  restitution, payout, to return|repay, returns|sends|mails <amount>|more|over|nearly, redress`;

const CLAIM_PROCESS = `eligib*, qualify, qualifies, payout, payment, check, deadline,
  you could|may|might|can|get|receive, could pay, file|submit a claim, file|submit claim,
  to|can claim, claim up|form|cash, get paid|money|cash|up, who get, owed, owe, compensation`;

const RECIPIENT = `consumer, customer, user, owners, buyer, shopper, subscriber, members, workers,
  employees, driver, taxpayer, resident, homeowner, renter, tenant, borrower, patient, passenger,
  traveler, ratepayer, policyholder, cardholder, americans, families, household, seniors, importer`;

const CONSUMER_PROTECTION = `class action, attorney|attorneys general, AG, AGs, FTC, CFPB,
  multistate, <number> states, with states, labor department, department of labor, data breach,
  privacy, deceptive, deceiv*, mislead*, misled, false advertising, overcharg*,
  junk|hidden|overdraft fee, subscription, price fixing|gouging, wage, unpaid|denied overtime,
  overtime pay, underpa*, robocall, recall*, defect*, opioid, talc, roundup, addiction,
  social media harm|case|lawsuit|trial, child|user safety, teen, teenage, oxycontin, purdue pharma`;

const PRIVATE_DISPUTE = `divorce, defamation, libel, wrongful death|conviction, sexual, sex, abuse,
  harassment, patent, copyright, trademark, police, shooting, west bank, settler, israel*,
  palestin*, debt settlement|collector, settle debt|my|your, card debt, stablecoin,
  false claims act, DEI, survivor, diocese, archdiocese, crash, fired, NCAA, with trump, frozen,
  in|canceled grants, federal|education|grant funding`;

const REFUND = `refund, refunded, refunding, rebate, to reimburse customer|consumer|victim,
  money back, bill credit`;

const PUBLIC_PAYMENT = `tariff|tax|IRS|surplus|state|TABOR|my|your|automatic refund|rebate,
  refund|rebate|stimulus|relief|surplus|settlement check, stimulus payment, tariff dividend|check,
  claim up to <amount>, back wages, unclaimed money|property|fund, permanent fund dividend`;

/** Subjects whose settlements concern consumers even when the headline states no amount. */
const CONSUMER_CASE = `class action, FTC, CFPB, data breach, consumer, deceptive, multistate,
  opioid, privacy, addiction, users, <number> states, price hike`;

const MASS_REFUND = `${RECIPIENT}, ${CONSUMER_PROTECTION}, eligib*, qualify, tariff, IRS, airline,
  <millions>, million, billion`;

const UNRELATED_REFUND = `steam, player, medicare, medicaid, no refund, refus*, demands refund,
  demands a refund`;

const REPAYMENT = `to repay|credit|compensate|pay customers|consumers|users|borrowers|workers`;

export const REFUNDS_RULES: KeywordRuleSet = {
  rules: [
    { required: [PUBLIC_PAYMENT], excluded: ['retail sales, profit'] },
    { required: [REFUND, MASS_REFUND], excluded: [UNRELATED_REFUND] },
    {
      required: [
        SETTLEMENT,
        CLAIM_PROCESS,
        `${MONEY}, ${CONSUMER_PROTECTION}, ${RECIPIENT}, you, lawsuit, claim`,
      ],
      excluded: [PRIVATE_DISPUTE],
    },
    { required: [PAYMENT, CONSUMER_PROTECTION, MONEY], excluded: [PRIVATE_DISPUTE] },
    { required: [SETTLEMENT, RECIPIENT, MONEY], excluded: [PRIVATE_DISPUTE] },
    {
      required: [SETTLEMENT, `${US_COMPANY}, tiktok`, US_STATE, MONEY],
      excluded: [PRIVATE_DISPUTE],
    },
    { required: [SETTLEMENT, CONSUMER_CASE], excluded: [PRIVATE_DISPUTE] },
    { required: ['settlement payment|payout|claim|deadline'], excluded: [PRIVATE_DISPUTE] },
    { required: ['class action', CLAIM_PROCESS, MONEY] },
    { required: [REPAYMENT, '<millions>'] },
    { required: ['pay <millions> to', 'customers, consumers, account holders'] },
  ],
  excluded: ['merger, acquisition, takeover, buyout', STOCK_REPORT],
};
