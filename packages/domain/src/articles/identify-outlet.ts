import { getDomain } from 'tldts';

import type { OutletIdentity } from '../headlines/strip-outlet-name';
import type { Article } from './article';

type Outlet = Pick<Article, 'outletDomain' | 'outletName'>;

/** Returns null when `hostname` has no registrable domain. */
export function identifyOutlet({ hostname, outletName }: OutletIdentity): Outlet | null {
  // Private suffixes count, so that two sites on one blog host are two outlets.
  const outletDomain = getDomain(hostname, { allowPrivateDomains: true });
  if (outletDomain === null) return null;
  // The aggregator repeats the hostname in `outletName` when it knows no name.
  const hasName = outletName !== '' && outletName !== hostname;
  return { outletDomain, outletName: hasName ? outletName : outletDomain };
}
