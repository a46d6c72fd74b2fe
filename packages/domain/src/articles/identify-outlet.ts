import { getDomain } from 'tldts';

import type { OutletIdentity } from '../headlines/strip-outlet-name';
import type { Article } from './article';

/** Private suffixes count, so two sites on one blog host are two outlets. */
function getRegistrableDomain(hostnameOrUrl: string): string | null {
  return getDomain(hostnameOrUrl, { allowPrivateDomains: true });
}

/** Returns null when neither `hostname` nor `url` has a registrable domain. */
export function identifyOutlet(
  { hostname, outletName }: OutletIdentity,
  url: string,
): Pick<Article, 'outletDomain' | 'outletName'> | null {
  const outletDomain = getRegistrableDomain(hostname) ?? getRegistrableDomain(url);
  if (outletDomain === null) return null;
  // The aggregator repeats the hostname in `outletName` when it knows no name.
  const hasName = outletName !== '' && outletName !== hostname;
  return { outletDomain, outletName: hasName ? outletName : outletDomain };
}
