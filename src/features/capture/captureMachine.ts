import { assign, fromPromise, setup } from 'xstate';

import type { MeasurementEntry } from '../../domain/addMeasurement';
import { computeDefaultTarget, computeMarkTarget } from '../../domain/targets';
import type { ReferenceReading } from '../../domain/types';

/** What a target is proposed from. */
export interface TargetBasis {
  referenceAt: number;
  expectedOffsetSec: number;
}

interface Tap {
  /** The target that was on screen. */
  target: number;
  reading: ReferenceReading;
}

interface CaptureInput {
  /** Arms the default target at once. With null, the machine stays idle until a mark is requested. */
  initialBasis: TargetBasis | null;
  saveEntry: (entry: MeasurementEntry) => Promise<void>;
}

interface CaptureContext extends Pick<CaptureInput, 'saveEntry'> {
  /** The watch time to tap at, in epoch ms. Null while idle. */
  target: number | null;
  hasUsedMark: boolean;
  tap: Tap | null;
  /** Null until Save is pressed. */
  entry: MeasurementEntry | null;
  hasSaveFailed: boolean;
}

type CaptureEvent =
  | { type: 'markRequested'; basis: TargetBasis }
  | { type: 'clockCorrected'; basis: TargetBasis }
  | { type: 'targetStepped'; stepMs: number }
  | { type: 'tapStarted'; tap: Tap }
  | { type: 'tapEnded' }
  | { type: 'saveRequested'; entry: MeasurementEntry; isRetake: boolean }
  | { type: 'replacementAnswered'; shouldReplacePrevious: boolean }
  | { type: 'newRunRequested' }
  | { type: 'newRunConfirmed'; referenceAt: number }
  | { type: 'questionCancelled' }
  | { type: 'discardRequested' };

export const captureMachine = setup({
  types: { input: {} as CaptureInput, context: {} as CaptureContext, events: {} as CaptureEvent },
  actors: {
    saveMeasurement: fromPromise<void, CaptureContext>(({ input: { entry, saveEntry } }) => {
      if (entry === null) {
        throw new Error('Expected context.entry to be set before the saving state');
      }
      return saveEntry(entry);
    }),
  },
}).createMachine({
  id: 'capture',
  context: ({ input: { initialBasis, saveEntry } }) => ({
    saveEntry,
    target:
      initialBasis &&
      computeDefaultTarget(initialBasis.referenceAt, initialBasis.expectedOffsetSec),
    hasUsedMark: false,
    tap: null,
    entry: null,
    hasSaveFailed: false,
  }),
  initial: 'idle',
  on: {
    // The target was proposed from a wrong clock, and can be hours or days out.
    clockCorrected: {
      guard: ({ context }) => context.target !== null,
      actions: assign({
        target: ({ context, event: { basis } }) =>
          context.hasUsedMark
            ? computeMarkTarget(basis.referenceAt, basis.expectedOffsetSec, null)
            : computeDefaultTarget(basis.referenceAt, basis.expectedOffsetSec),
      }),
    },
  },
  states: {
    idle: {
      always: { guard: ({ context }) => context.target !== null, target: 'armed' },
      on: {
        markRequested: {
          actions: assign(({ context, event }) => selectMark(context, event.basis)),
        },
      },
    },
    armed: {
      on: {
        markRequested: {
          actions: assign(({ context, event }) => selectMark(context, event.basis)),
        },
        targetStepped: {
          actions: assign({
            target: ({ context: { target }, event }) =>
              target === null ? null : target + event.stepMs,
          }),
        },
        tapStarted: {
          target: 'tapped',
          actions: assign({ tap: ({ event }) => event.tap }),
        },
      },
    },
    // The finger is still down, so the result sheet does not open beneath it.
    tapped: { on: { tapEnded: 'reviewing', discardRequested: 'discarded' } },
    reviewing: {
      initial: 'editing',
      states: {
        editing: {
          on: {
            saveRequested: [
              {
                guard: ({ event }) => event.isRetake,
                target: 'confirmingReplacement',
                actions: assign({ entry: ({ event }) => event.entry }),
              },
              { target: 'saving', actions: assign({ entry: ({ event }) => event.entry }) },
            ],
            newRunRequested: 'confirmingNewRun',
            discardRequested: '#capture.discarded',
          },
        },
        confirmingReplacement: {
          on: {
            replacementAnswered: {
              target: 'saving',
              actions: assign({
                entry: ({ context: { entry }, event: { shouldReplacePrevious } }) =>
                  entry && { ...entry, shouldReplacePrevious },
              }),
            },
            questionCancelled: 'editing',
          },
        },
        confirmingNewRun: {
          on: {
            newRunConfirmed: {
              target: '#capture.discarded',
              actions: assign({
                target: ({ event }) => computeDefaultTarget(event.referenceAt, 0),
                hasUsedMark: false,
              }),
            },
            questionCancelled: 'editing',
          },
        },
        // No event is handled here, so a second press on Save stores nothing.
        saving: {
          entry: assign({ hasSaveFailed: false }),
          invoke: {
            src: 'saveMeasurement',
            input: ({ context }) => context,
            onDone: '#capture.saved',
            onError: { target: 'editing', actions: assign({ hasSaveFailed: true }) },
          },
        },
      },
    },
    saved: { type: 'final' },
    discarded: {
      entry: assign({ tap: null, entry: null, hasSaveFailed: false }),
      always: 'armed',
    },
  },
});

function selectMark(
  { target, hasUsedMark }: CaptureContext,
  { referenceAt, expectedOffsetSec }: TargetBasis,
): Partial<CaptureContext> {
  return {
    target: computeMarkTarget(referenceAt, expectedOffsetSec, hasUsedMark ? target : null),
    hasUsedMark: true,
  };
}
