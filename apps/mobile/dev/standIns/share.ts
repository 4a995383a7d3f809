import type { Share, SharedFile } from '../../src/services/share/share';

/** As if the app were killed each time with the sheet open, files stay until they are cleared. */
export class StandInShare implements Share {
  files: SharedFile[] = [];

  offer(file: SharedFile): Promise<void> {
    this.files.push(file);
    return Promise.resolve();
  }

  clear(): Promise<void> {
    this.files = [];
    return Promise.resolve();
  }
}

export const browserShare: Share = {
  offer({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.click();
    return Promise.resolve();
  },
  clear: () => Promise.resolve(),
};
