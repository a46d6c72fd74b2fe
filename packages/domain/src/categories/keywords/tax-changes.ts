import type { KeywordRuleSet } from '../keyword-rule';

const TAX_POLICY = `tax cut|hike|increase|break|credit|deduction|bracket|rate|cap,
  tax law|code|reform|plan|proposal|rule|change|policy|policies|package|overhaul|legislation,
  tax relief|exemption|holiday|incentive|loophole|deadline|season|filing|extension,
  tax measure|repeal|suspension|amendment|provision, tax free|exempt|deferred,
  wealth|billionaire|millionaire|mansion|estate|inheritance|gift|excise tax,
  gas|gasoline|diesel|fuel|flat|corporate|remittance|payroll|grocery tax, tax day,
  homestead exemption, capital gains tax, pied a terre tax, no tax on,
  standard|SALT|senior|overtime|charitable|interest deduction, SALT cap|deal,
  tax and spending bill|law|package, taxes due, means|mean for your taxes,
  required minimum distribution,
  cut|cutting|raise|raising|lower|lowering|hike|slash|eliminate|abolish taxes, direct file,
  file|filing your taxes, 1099 K|DA|NEC`;

const LAWMAKING = `bill, law, legislat*, lawmaker, congress, senate, house, governor, gov, council,
  voter, vote, ballot, amendment, propos*, plan, pass, passed, sign, signed, approv*, veto*,
  repeal*, enact*, suspend*, defer*, eliminat*, abolish*, exempt*, overhaul, reform, new, change,
  cut, raise, hike, increase, relief, rule, take|takes effect, executive order, treasury, trump,
  supreme court, delay*, judge, homeowner, retiree, senior, borrower, <percent>, flat, file, filing,
  deadline, higher, lower, save, owe, end, get rid, scrap*, phase out`;

const IRS_RULE = `rule, regulation, guidance, limit, bracket, deadline, deduction, credit, relief,
  threshold, form, filing, filer, taxpayer, penalty, penalties, mileage, withholding, adjustment,
  extension, extend*, change, propos*, finaliz*, announc*, remind*, 401k, IRA, IRAs, roth, HSA,
  retirement, account, payment, bill, tips, overtime`;

const UNRELATED_CONTEXT = `tariff, luxury tax, leak*, layoff, furlough*, workforce, staffing,
  nominee, nomination, IRS chief|commissioner|CEO|agent|officer|lawsuit|settlement|whistleblower,
  ICE, powerball, mega millions, jackpot, pre tax, after taxes, profit after|before tax, accused,
  arrest*, charged, approval rating, hidden tax, tax revenue|collection, DOGE,
  <number> jobs|workers|employees, taxpayer data|information, exempt status`;

const TAX_TYPE = `property|income|sales|state|federal|business|hotel|crypto|home tax, tax on,
  taxing, to tax`;

const LEGISLATURE = `lawmaker, legislat*, congress, senate, GOP, republican, democrat, ballot,
  propos*, repeal*, enact*, veto*, treasury, signs law|bill|order, social security`;

/** Every town and district sets a yearly rate; the feed covers only federal and state tax. */
const LOCAL_GOVERNMENT = `county, town, township, borough, village,
  city council|commission|leader|budget, council approves|adopts|passes|votes|considers|sets,
  commissioners, trustees, selectmen, select board, school|fire|park board|district|budget, library,
  millage, mill rate|levy, tax levy|abatement, downtown, developer`;

const STATE_OR_FEDERAL = `IRS, congress, senate, legislature, lawmaker, governor, statewide, trump,
  state, federal, GOP, republican, democrat`;

export const TAX_CHANGES_RULES: KeywordRuleSet = {
  rules: [
    { required: [TAX_POLICY], excluded: [LOCAL_GOVERNMENT] },
    { required: [TAX_POLICY, STATE_OR_FEDERAL] },
    { required: [TAX_TYPE, LAWMAKING], excluded: [LOCAL_GOVERNMENT] },
    { required: ['IRS, internal revenue service', IRS_RULE] },
    {
      required: ['tax, taxed', LEGISLATURE],
      excluded: [LOCAL_GOVERNMENT, 'tax dollar|return|record'],
    },
    { required: ['tax bill', LAWMAKING], excluded: [LOCAL_GOVERNMENT, '<amount> tax bill'] },
    { required: ['401k, 403b, IRA, roth, HSA, FSA', 'limit, contribution cap|rule, catch up'] },
  ],
  excluded: [UNRELATED_CONTEXT],
};
