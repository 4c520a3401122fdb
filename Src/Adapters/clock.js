export const clock = {
  /** The user can change `wallMs`; `monotonicMs` can pause while the device sleeps. */
  getTime: () => ({ wallMs: Date.now(), monotonicMs: performance.now() }),
};
