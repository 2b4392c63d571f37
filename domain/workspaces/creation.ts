import { slugify } from '@/domain/core/text';

const MAX_WORKSPACE_SLUG_LENGTH = 40;

/** `allowed` holds addresses, domains (with or without their @), or `*` for anyone. */
export function mayCreateWorkspace(email: string, allowed: string[]): boolean {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return allowed
    .map((entry) => entry.trim().toLowerCase().replace(/^\*?@/, ''))
    .some((entry) => entry === '*' || entry === email || entry === domain);
}

/** The site keeps `/hooks` and every path of one or two letters for its own addresses. */
export function workspaceSlugFor(name: string): string {
  const slug = slugify(slugify(name).slice(0, MAX_WORKSPACE_SLUG_LENGTH));
  return slug.length < 3 || slug === 'hooks' ? slugify(`${slug} business`) : slug;
}
