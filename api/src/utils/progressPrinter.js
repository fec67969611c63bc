const EVERY_MS = 1000;

/** Prints a step when it starts, and then at most once a second. The part before a colon names the step. */
export const progressPrinter = () => {
  let last = {};
  return (text) => {
    const [step] = text.split(':');
    if (step === last.step && performance.now() - last.at < EVERY_MS) return;
    last = { step, at: performance.now() };
    console.log(text);
  };
};
