import type { Write } from '@/core/context';
import { Refusal } from '@/core/refusal';
import type { Written } from '@/core/store';
import { t } from '@/core/text/translate';
import { showToast, type ToastAction } from '@/ui/toast';
import { useStore } from './app-context';

export const messageOf = (error: unknown): string =>
  error instanceof Refusal ? error.message : t('common.writeFailed');

export function showFailure(error: unknown): null {
  showToast({ message: messageOf(error), error: true });
  return null;
}

/** Confirms a write, with Undo. */
export function offerUndo(written: Written<unknown>, message: string, ...more: ToastAction[]): void {
  const undo = (): Promise<unknown> =>
    written.undo().then(() => showToast({ message: t('common.undone') }), showFailure);
  showToast({ message, actions: [...more, { label: t('common.undo'), onPress: undo }] });
}

type Attempt = <Args extends unknown[], T>(write: Write<Args, T>, ...args: Args) => Promise<Written<T> | null>;

/** `store.write` for screens: a failure is shown, and gives null. */
export function useWrite(): Attempt {
  const store = useStore();
  return (write, ...args) => store.write(write, ...args).catch(showFailure);
}
