import fc from 'fast-check';

export const DEVICE_COUNT = 3;

const NETWORK_FAULTS = [
  'droppedRequest',
  'lostResponse',
  'duplicateRequest',
  'status500',
  'status401',
  'portalPage',
] as const;

/** Each happens right after the step's mutation, while its sync is running. */
const INTERRUPTIONS = ['kill', 'storageFailure', 'signOut'] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  /** The account that the device signs in to, if it is signed out. */
  accountIndex: fc.nat(1),
  elapsedDays: fc.constantFrom(0, 0, 0, 1),
  mutationType: fc.constantFrom(
    'checkIn.create',
    'lesson.finish',
    'habit.save',
    'habit.complete',
    'win.create',
    'win.update',
    'win.delete',
  ),
  /** Selects the lesson or win that the mutation refers to. */
  targetIndex: fc.nat(5),
  networkFault: fc.option(fc.constantFrom(...NETWORK_FAULTS), {freq: 3}),
  interruption: fc.option(fc.constantFrom(...INTERRUPTIONS), {freq: 2}),
  /** When false, the next step overlaps this step's sync. */
  waitsForSync: fc.boolean(),
});

/** At most 13 days elapse, so every schedule ends inside the trial. */
export const scheduleArbitrary = fc
  .array(stepArbitrary, {minLength: 1, maxLength: 24, size: 'max'})
  .filter(steps => steps.filter(step => step.elapsedDays > 0).length <= 13);

export type NetworkFault = (typeof NETWORK_FAULTS)[number];
export type Interruption = (typeof INTERRUPTIONS)[number];
export type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
