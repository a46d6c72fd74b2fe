import {
  CATEGORIES,
  type CategoryGroupKey,
  type CategoryKey,
} from '@dollar-docket/domain/categories/category';

import type { IconName } from './icon';
import type { ColorToken } from './theme/colors';

export const CATEGORY_ICONS: Record<CategoryKey, IconName> = {
  tax_customs: 'receipt',
  healthcare: 'medkit',
  benefits: 'people',
  investment_ponzi: 'trending-down',
  crypto: 'logo-bitcoin',
  laundering_sanctions: 'swap-horizontal',
  bribery: 'briefcase',
  scam_alerts: 'warning',
  tax_changes: 'calculator',
  rates: 'trending-up',
  refunds: 'cash',
  mna: 'git-merge',
  tech_ai: 'hardware-chip',
  celebrity_homes: 'home',
};

const GROUP_COLORS: Record<CategoryGroupKey, ColorToken> = {
  money_crime: 'moneyCrime',
  your_wallet: 'yourWallet',
  big_money: 'bigMoney',
};

export function getCategoryColor(category: CategoryKey): ColorToken {
  return GROUP_COLORS[CATEGORIES[category].group];
}
