import { slugify } from '@/domain/core/text';

const MAX_WORKSPACE_SLUG_LENGTH = 40;

/** `allowed` holds addresses, domains (with or without their @), or `*` for anyone. */
export function mayCreateWorkspace(email: string, allowed: string[]): boolean {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return allowed
    .map((entry) => entry.trim().toLowerCase().replace(/^\*?@/, ''))
    .some((entry) => entry === '*' || entry === email || entry === domain);
}

/** Ends on a whole word where it can, since half of one may read as another. */
function shortened(slug: string): string {
  if (slug.length <= MAX_WORKSPACE_SLUG_LENGTH) return slug;
  const lastBreak = slug.lastIndexOf('-', MAX_WORKSPACE_SLUG_LENGTH);
  return slug.slice(0, lastBreak > 0 ? lastBreak : MAX_WORKSPACE_SLUG_LENGTH);
}

/** The site keeps `/hooks` and every path of one or two letters for its own addresses. */
export function workspaceSlugFor(name: string): string {
  const slug = shortened(slugify(name));
  return slug.length < 3 || slug === 'hooks' ? slugify(`${slug} business`) : slug;
}
