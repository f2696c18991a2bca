import './registerImageLoader';
import { randomInt } from 'node:crypto';
import { inspect, parseArgs } from 'node:util';
import fc from 'fast-check';
import { startTestServer, type TestServer } from '../server/startTestServer';
import { runSteps } from './runSteps';
import { STEP_SEQUENCE, type Step } from './steps';

const DEFAULT_RUN_COUNT = 100;
const PROGRESS_RUN_COUNT = 50;
const MAX_OPTION_VALUE = 2 ** 31 - 1;

function parseOption(name: string, text: string, minValue: number) {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < minValue || value > MAX_OPTION_VALUE) {
    throw new Error(
      `--${name} must be an integer from ${minValue} to ${MAX_OPTION_VALUE}, received ${text}`,
    );
  }
  return value;
}

function printFailure(result: fc.RunDetails<[Step[]]>) {
  const { seed, numRuns, numShrinks, counterexample, errorInstance } = result;
  console.error(`Run ${numRuns} failed. Its steps, shrunk ${numShrinks} times:\n`);
  for (const { type, ...parameters } of counterexample[0]) {
    console.error(`  ${type} ${inspect(parameters, { breakLength: Infinity })}`);
  }
  console.error(`\n${errorInstance.stack}\n`);
  console.error(`Reproduce it with: npm run simulate -- --seed ${seed} --runs ${numRuns}`);
}

/** Reports progress, because a long simulation or the shrinking of a failure takes minutes. */
function createProperty(server: TestServer) {
  let runCount = 0;
  let isShrinking = false;
  return fc.asyncProperty(STEP_SEQUENCE, async (steps) => {
    runCount += 1;
    try {
      await runSteps(server, steps);
    } catch (error) {
      if (!isShrinking) console.log(`Shrinking run ${runCount}: ${error.message}`);
      isShrinking = true;
      throw error;
    }
    if (!isShrinking && runCount % PROGRESS_RUN_COUNT === 0) console.log(`Run ${runCount} passed`);
  });
}

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(MAX_OPTION_VALUE)) },
      runs: { type: 'string', default: String(DEFAULT_RUN_COUNT) },
    },
  });
  const seed = parseOption('seed', values.seed, 0);
  const numRuns = parseOption('runs', values.runs, 1);
  console.log(`Simulating ${numRuns} runs with seed ${seed}`);

  // PostgreSQL itself is never killed here, so a commit need not wait for its disk.
  process.env.PGOPTIONS = '-c synchronous_commit=off';
  const startedAt = Date.now();
  const server = await startTestServer({ clock: { now: () => startedAt } });
  try {
    const result = await fc.check(createProperty(server), { seed, numRuns, unbiased: true });
    if (result.failed) {
      printFailure(result);
      process.exitCode = 1;
    } else {
      console.log(`${numRuns} runs passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
    }
  } finally {
    await server.stop();
  }
}

void runSimulation();
