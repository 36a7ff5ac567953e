import { createActorContext } from '@xstate/react';

import { syncMachine } from './syncMachine';

/** Holds the app's one sync actor. Screens use it through the hooks of this directory. */
export const SyncActorContext = createActorContext(syncMachine);
