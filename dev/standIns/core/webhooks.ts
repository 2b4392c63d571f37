import pRetry, { AbortError } from 'p-retry';

/** Posts an event as a provider does: again, after a growing wait, while the site is unwell. */
export function postWithRetries(url: string, request: RequestInit, retries: number) {
  return pRetry(
    async () => {
      const response = await fetch(url, { ...request, method: 'POST' });
      const answer = await response.text();
      if (response.ok) return answer;
      const problem = `${url} answered ${response.status}: ${answer}`;
      const mayRecover = response.status >= 500 || response.status === 429;
      throw mayRecover ? new Error(problem) : new AbortError(problem);
    },
    { retries, minTimeout: 500 },
  );
}
