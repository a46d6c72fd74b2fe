export const CATEGORY_DISCLAIMER =
  'Categories are assigned automatically from headline words and are not a finding about any person named.';
