import axios from 'axios';
import type { FileLabel, FileToShare, Share, SharedFile } from '../../src/services/share/share';

/** As if the app were killed each time with the sheet open, files stay until they are cleared. */
export class StandInShare implements Share {
  files: SharedFile[] = [];

  offer(file: SharedFile): Promise<void> {
    this.files.push(file);
    return Promise.resolve();
  }

  withFile(label: FileLabel, work: (file: FileToShare) => Promise<void>): Promise<void> {
    return work(fileInMemory(label, this));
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
  withFile: (label, work) => work(fileInMemory(label, browserShare)),
  clear: () => Promise.resolve(),
};

function fileInMemory(label: FileLabel, share: Share): FileToShare {
  let bytes = new Uint8Array();
  return {
    async download({ uri, headers }) {
      const reply = await axios
        .get<ArrayBuffer>(uri, { headers, responseType: 'arraybuffer', validateStatus: null })
        .catch(() => null);
      if (!reply) return null;
      bytes = new Uint8Array(reply.data);
      const body = reply.status === 200 ? undefined : new TextDecoder().decode(bytes);
      return { status: reply.status, headers: reply.headers, body };
    },
    offer: () => share.offer({ ...label, bytes }),
  };
}
