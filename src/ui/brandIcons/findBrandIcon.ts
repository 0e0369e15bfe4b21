import type { BrandIcon } from './brandIcon';
import { BRAND_ICONS } from './brandIcons.generated';
import { normalizeBrandKey } from './normalizeBrandKey';

/** The first bracket or separator and the remaining text: " (work)", " - work", ": ann". */
const DELIMITED_QUALIFIER = /(?:[([:|]|\s[-–—·/]\s).*$/;
/** Only these words qualify without a delimiter; any other can name a company: "Apple Bank". */
const TRAILING_QUALIFIER = /[\s_-](?:work|personal|private|account|admin|old|new|2fa|mfa|#?\d)$/i;
const URL_SCHEME = /^https?:\/\//i;
const HOSTNAME = /^[a-z0-9-]+(?:\.[a-z0-9-]+)+$/;

let iconsByKey: Map<string, BrandIcon> | undefined;

/** Builds the index on the first lookup, which keeps it out of the launch. */
function getIconsByKey(): Map<string, BrandIcon> {
  iconsByKey ??= new Map(BRAND_ICONS.flatMap((icon) => icon.keys.map((key) => [key, icon])));
  return iconsByKey;
}

/** Tries "signin.aws.amazon.com", "aws.amazon.com" and "amazon.com" in that order. */
function findIconByHostname(hostname: string): BrandIcon | undefined {
  if (!HOSTNAME.test(hostname)) return undefined;
  const parentDomain = hostname.slice(hostname.indexOf('.') + 1);
  return getIconsByKey().get(hostname) ?? findIconByHostname(parentDomain);
}

function findIconByExactText(text: string): BrandIcon | undefined {
  return getIconsByKey().get(normalizeBrandKey(text)) ?? findIconByHostname(text.toLowerCase());
}

function findIconByLabel(label: string): BrandIcon | undefined {
  const text = label.trim().replace(URL_SCHEME, '').replace(DELIMITED_QUALIFIER, '').trim();
  return findIconByExactText(text) ?? findIconByExactText(text.replace(TRAILING_QUALIFIER, ''));
}

/**
 * Returns the icon of `issuer`, else that of `name`, else `null`. Only a complete brand name or a
 * hostname within one of the brand's domains matches, because a wrong logo is worse than none.
 */
export function findBrandIcon(name: string, issuer: string | null): BrandIcon | null {
  return findIconByLabel(issuer ?? '') ?? findIconByLabel(name) ?? null;
}
