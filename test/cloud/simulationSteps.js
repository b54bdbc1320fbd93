import fc from 'fast-check';

/** Returns a weighted argument of `fc.oneof`: a step of `type` on one of two devices. */
export const createStep = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(1),
    ...fields,
  }),
});
