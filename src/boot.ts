import { type App, openApp } from '@/core/app';
import { device } from '@/device/device';

let opening: Promise<App> | null = null;

/** The one app, shared by the screens and the background tasks. After a failure the next call tries again. */
export function boot(): Promise<App> {
  opening ??= openApp(device).catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}
