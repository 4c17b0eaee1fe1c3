import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOnPath } from './lib/chromium.mjs';

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: chromiumOnPath() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(`<body style="margin:0">${mark}`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await page.setContent(`<body style="margin:0;overflow:hidden;background:#2B6A5B"><div style="scale:1.35">${mark}`);
await page.screenshot({ path: 'assets/icon.png' });
await browser.close();
