import { getDomain } from 'tldts';

import { hasOutletName, type OutletIdentity } from '../headlines/strip-outlet-name';
import type { Article } from './article';

type Outlet = Pick<Article, 'outletDomain' | 'outletName'>;

/** Returns null when `outlet.hostname` has no registrable domain. */
export function identifyOutlet(outlet: OutletIdentity): Outlet | null {
  // Private suffixes count, so that two sites on one blog host are two outlets.
  const outletDomain = getDomain(outlet.hostname, { allowPrivateDomains: true });
  if (outletDomain === null) return null;
  return { outletDomain, outletName: hasOutletName(outlet) ? outlet.outletName : outletDomain };
}
