export const TABS = [
  { routeName: 'index', title: 'Feed', icon: 'newspaper' },
  { routeName: 'watches', title: 'Watches', icon: 'eye' },
  { routeName: 'saved', title: 'Saved', icon: 'star' },
  { routeName: 'insights', title: 'Insights', icon: 'stats-chart' },
] as const;

export type Tab = (typeof TABS)[number];
