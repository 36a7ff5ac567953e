import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { Files } from '../services/Files';

/** react-native-share's Android FileProvider serves only the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** The file picked last. iOS holds its security scope open until the next pick releases it. */
let openDocumentUri: string | null = null;

/** Returns null if the user cancels. */
async function openDocument(): Promise<DocumentPickerResponse | null> {
  if (openDocumentUri !== null) {
    await releaseSecureAccess([openDocumentUri]);
    openDocumentUri = null;
  }
  try {
    // Mode `open` makes no copy. There is no type filter, since providers label CSV inconsistently.
    const [document] = await pick({ mode: 'open' });
    openDocumentUri = document.uri;
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readDocument(uri: string): Promise<Uint8Array> {
  // react-native-fs takes Android's content:// URI as it is, but does not decode iOS's file:// URI.
  const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
  return fromBase64(await readFile(path, 'base64'));
}

async function deleteSharedFile(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

export const files: Files = {
  async pickFile() {
    const document = await openDocument();
    if (document === null) {
      return null;
    }
    const { uri, name, size, error } = document;
    if (name === null || size === null) {
      throw new Error(`Expected a name and size for ${uri}, received ${name}, ${size}: ${error}`);
    }
    return { name, sizeBytes: size, readBytes: () => readDocument(uri) };
  },

  async shareFile({ name, mimeType, text }) {
    // Before a share, not after: on Android the receiving app reads the file after it resolves.
    await deleteSharedFile();
    await mkdir(SHARE_DIRECTORY);
    await writeFile(`${SHARE_DIRECTORY}/${name}`, text, 'utf8');
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  deleteSharedFile,
};
