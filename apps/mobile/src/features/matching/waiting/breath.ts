/** A longer breath out than in, six times a minute. */
const steps = { in: 4, out: 6 };
export const BREATHS = 6;
export const EXERCISE_SECONDS = BREATHS * (steps.in + steps.out);

type Breath = { number: number; step: keyof typeof steps; seconds: number; secondsLeft: number };

/** Where the exercise is after so many whole seconds; null once it is over. */
export function breathAt(elapsed: number): Breath | null {
  if (elapsed >= EXERCISE_SECONDS) return null;
  const cycle = steps.in + steps.out;
  const into = Math.max(0, elapsed) % cycle;
  const step = into < steps.in ? "in" : "out";
  return {
    number: Math.floor(Math.max(0, elapsed) / cycle) + 1,
    step,
    seconds: steps[step],
    secondsLeft: (step === "in" ? steps.in : cycle) - into,
  };
}
