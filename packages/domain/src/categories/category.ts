export const CATEGORY_KEYS = [
  'tax_customs',
  'healthcare',
  'benefits',
  'investment_ponzi',
  'crypto',
  'laundering_sanctions',
  'bribery',
  'scam_alerts',
  'tax_changes',
  'rates',
  'refunds',
  'mna',
  'tech_ai',
  'celebrity_homes',
] as const;

export type CategoryKey = (typeof CATEGORY_KEYS)[number];

export const CATEGORY_GROUP_KEYS = ['money_crime', 'your_wallet', 'big_money'] as const;

export type CategoryGroupKey = (typeof CATEGORY_GROUP_KEYS)[number];

export const CATEGORY_GROUP_LABELS: Record<CategoryGroupKey, string> = {
  money_crime: 'Money crime',
  your_wallet: 'Your wallet',
  big_money: 'Big money',
};

interface Category {
  group: CategoryGroupKey;
  label: string;
  shortLabel: string;
}

export const CATEGORIES: Record<CategoryKey, Category> = {
  tax_customs: { group: 'money_crime', label: 'Tax & customs fraud', shortLabel: 'Tax & customs' },
  healthcare: { group: 'money_crime', label: 'Healthcare fraud', shortLabel: 'Healthcare' },
  benefits: { group: 'money_crime', label: 'Benefits fraud', shortLabel: 'Benefits' },
  investment_ponzi: {
    group: 'money_crime',
    label: 'Investment fraud & Ponzi',
    shortLabel: 'Investment',
  },
  crypto: { group: 'money_crime', label: 'Crypto fraud', shortLabel: 'Crypto' },
  laundering_sanctions: {
    group: 'money_crime',
    label: 'Laundering & sanctions',
    shortLabel: 'Laundering',
  },
  bribery: { group: 'money_crime', label: 'Bribery & corruption', shortLabel: 'Bribery' },
  scam_alerts: { group: 'your_wallet', label: 'Scam alerts', shortLabel: 'Scam alerts' },
  tax_changes: { group: 'your_wallet', label: 'Tax changes', shortLabel: 'Tax changes' },
  rates: { group: 'your_wallet', label: 'Rates & your money', shortLabel: 'Rates' },
  refunds: { group: 'your_wallet', label: 'Refunds & settlements', shortLabel: 'Refunds' },
  mna: { group: 'big_money', label: 'Mergers & acquisitions', shortLabel: 'Mergers' },
  tech_ai: { group: 'big_money', label: 'Tech & AI deals', shortLabel: 'Tech & AI' },
  celebrity_homes: { group: 'big_money', label: 'Celebrity homes', shortLabel: 'Celebrity homes' },
};
