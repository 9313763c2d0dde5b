// Long work is written once, as a generator that yields its progress (0 to 1, or nothing).
// `runSteps` runs it without pausing; `runStepsAsync` lets the screen respond in between.

const VALUES_PER_STEP = 25;
const TIME_SLICE_MS = 40;

export function* forEachInSteps(values, visitValue) {
  for (let index = 0; index < values.length; index += 1) {
    if (index % VALUES_PER_STEP === 0) yield index / values.length;
    visitValue(values[index], index);
  }
}

export function* mapInSteps(values, mapValue) {
  const results = [];
  yield* forEachInSteps(values, (value, index) => results.push(mapValue(value, index)));
  return results;
}

/** Runs `steps` as the part of a larger job that lies between the progress `start` and `end`. */
export function* scaleProgress(steps, start, end) {
  let step = steps.next();
  while (!step.done) {
    yield start + (end - start) * (step.value ?? 0);
    step = steps.next();
  }
  return step.value;
}

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves to the generator's result, or to null once `signal` is aborted. */
export async function runStepsAsync(steps, { onProgress, signal } = {}) {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(step.value ?? 0);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) return null;
    step = steps.next();
  }
  return step.value;
}

export function splitIntoChunks(values, chunkLength) {
  return Array.from({ length: Math.ceil(values.length / chunkLength) }, (_, chunkIndex) =>
    values.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength),
  );
}
