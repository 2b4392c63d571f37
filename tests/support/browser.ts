import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright';
import { onTestFinished } from 'vitest';

import { LOOPBACK } from '@/dev/addresses';
import { findChromium } from '@/dev/run/prerequisites';

const PHONE = { width: 390, height: 844 };

// One for each worker. Chromium ends by itself when the worker that drives it does.
let browser: Promise<Browser> | undefined;

/** A phone-sized page with no cookies and no way out to the internet, closed when the test ends. */
export async function openBrowserPage(options: BrowserContextOptions = {}): Promise<Page> {
  browser ??= chromium.launch({ executablePath: findChromium(), handleSIGTERM: false });
  const context = await (await browser).newContext({ viewport: PHONE, ...options });
  onTestFinished(() => context.close());
  await context.route(
    (url) => url.hostname !== LOOPBACK,
    (route) => route.fulfill({ contentType: 'text/html', body: '<title>Another site</title>' }),
  );
  return context.newPage();
}
