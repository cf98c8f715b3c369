import type { Page } from '@playwright/test';
import { tap } from './test';

/** Taps a button that opens the file picker, and chooses a file holding `text`. */
export async function pickFile(page: Page, button: string, name: string, text: string) {
  const opening = page.waitForEvent('filechooser');
  await tap(page, button);
  const chooser = await opening;
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}
