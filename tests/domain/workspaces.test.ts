import fc from 'fast-check';

import { mayCreateWorkspace, workspaceSlugFor } from '@/domain/workspaces/creation';

describe('who may create a workspace', () => {
  it.each(['*', 'ann@acme.com', ' Ann@Acme.com ', 'acme.com', '@acme.com', '*@acme.com'])(
    'includes ann@acme.com when the list has "%s"',
    (entry) => {
      expect(mayCreateWorkspace('ann@acme.com', [entry])).toBe(true);
    },
  );

  it.each(['ann@notacme.com', 'ann@mail.acme.com', 'acme.com@example.com'])(
    'leaves out %s when the list has only acme.com',
    (email) => {
      expect(mayCreateWorkspace(email, ['acme.com'])).toBe(false);
    },
  );

  it('is nobody when the list is empty', () => {
    expect(mayCreateWorkspace('ann@acme.com', [])).toBe(false);
  });
});

describe("a workspace's slug", () => {
  it('is its name in plain letters', () => {
    expect(workspaceSlugFor("Zoë's Café & Bar")).toBe('zoes-cafe-bar');
  });

  it('ends on a whole word when the name is long', () => {
    expect(workspaceSlugFor('Featherstonehaugh & Daughters Pottery Studio')).toBe(
      'featherstonehaugh-daughters-pottery',
    );
  });

  it("is never one of the site's own paths, whatever the name", () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect(workspaceSlugFor(name)).toMatch(/^(?!hooks$)[a-z0-9][a-z0-9-]{2,39}$/);
      }),
      { seed: 1, examples: [['Hooks'], ['U'], ['花屋']] },
    );
  });
});
