import { tidyLine } from '@/domain/core/text';
import type { CopyTemplate } from '@/domain/templates/types';

import { useSession } from './core/useSession';
import { useMergeFields } from './useMergeFields';

const GREETING_LINE = /^Hi .*,\n/;
const MARKDOWN_MARKS = /\*\*|^- /gm;

/** Templates as they would read if they were sent to the member who is looking. */
export function useTemplatePreview() {
  const { member } = useSession();
  const fill = useMergeFields({ name: member.displayName, isNamed: true });
  const snippetOf = ({ body }: CopyTemplate) =>
    tidyLine(fill(body).replace(GREETING_LINE, '').replace(MARKDOWN_MARKS, ''));
  return { fill, snippetOf };
}
