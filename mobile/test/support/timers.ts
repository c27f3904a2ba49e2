/** Cancels the timers left after each test. A store has no teardown, and its cache timers would keep Jest running. */
export const cancelTimersAfterEach = () => {
  const timers = [];
  const startTimer = global.setTimeout;
  global.setTimeout = (...args) => {
    const timer = startTimer(...args);
    timers.push(timer);
    return timer;
  };
  afterEach(() => timers.splice(0).forEach(clearTimeout));
};
