import type { Files } from '@/core/device';

export const files: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      });
      input.click();
    }),
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // The download reads the address after this returns.
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};
