import 'react-native-get-random-values';
import { v4 as createUuidV4 } from 'uuid';

import type { Random } from '../services/Random';

/** Hermes has no `crypto`. react-native-get-random-values installs this part, which uuid uses too. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export const random: Random = {
  createUuid: () => createUuidV4(),
  createBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};
