import assert from 'node:assert';
import {mock} from 'node:test';
import {setImmediate as flushMicrotasks} from 'node:timers/promises';

import {keyBy} from 'es-toolkit';

import {
  selectItems,
  selectLists,
  selectParameters,
  selectUnsyncedCount,
} from '../../src/store/records.selectors';
import {createSession} from '../support/devServer';
import {type AppProcess, startAppProcess} from './appProcess';
import {CrashingStorage} from './crashingStorage';
import {EditLog} from './edits';
import {generateSteps, type Step} from './steps';

const MS_PER_HOUR = 60 * 60 * 1000;
/** One for each device: correct, an hour slow and 70 years fast. */
const CLOCK_OFFSETS_MS = [0, -MS_PER_HOUR, 70 * 365 * 24 * MS_PER_HOUR];

interface SimulatedDevice {
  app: AppProcess;
  clockOffsetMs: number;
  replacedValues: Set<string | null>;
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;

/** Runs the steps of `seed` on one user's devices, then syncs without faults. */
export async function runSimulation(seed: number) {
  const {email} = await createSession();
  const log = new EditLog();
  const devices: SimulatedDevice[] = [];
  for (const clockOffsetMs of CLOCK_OFFSETS_MS) {
    const app = await installApp(email);
    devices.push({app, clockOffsetMs, replacedValues: new Set()});
  }

  const revertedValues = [];
  const startTimeMs = Date.now();
  const steps = generateSteps(seed, devices.length);
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    assert(device);
    // Only one device runs at a time, so the global clock can be its own.
    const nowMs = startTimeMs + stepIndex + device.clockOffsetMs;
    mock.method(Date, 'now', () => nowMs);
    await runStep(device, step, {log, stepIndex}).finally(() => mock.reset());
    revertedValues.push(...listRevertedValues(device));
  }

  await syncWithoutFaults(devices);
  revertedValues.push(...devices.flatMap(listRevertedValues));
  // A new installation holds exactly what the server holds.
  const newApp = await installApp(email);
  await newApp.network.deliverAllMessages();
  return {
    log,
    revertedValues: [...new Set(revertedValues)],
    deviceStates: devices.map(device => getVisibleState(device.app)),
    serverState: getVisibleState(newApp),
  };
}

async function installApp(email: string) {
  const {tokens} = await createSession({email});
  return startAppProcess(new CrashingStorage(), tokens);
}

async function runStep(
  device: SimulatedDevice,
  {action, targetIndex}: Step,
  context: {log: EditLog; stepIndex: number},
) {
  const {app, replacedValues} = device;
  const {store, storage, network, engine} = app;
  switch (action.type) {
    case 'edit':
      // Not awaited, because an edit that a crash interrupts never settles.
      void action.edit({...store, ...context, replacedValues, targetIndex});
      break;
    case 'liveUpdate':
      void engine.syncBuyLists();
      break;
    case 'deliverAll':
      await network.deliverAllMessages();
      break;
    case 'crash':
      storage.writeCountUntilCrash = action.writeCountUntilCrash;
      break;
    default:
      await network.releaseMessage(targetIndex, action.type);
  }
  await flushMicrotasks();
  if (storage.hasCrashed) {
    device.app = await startAppProcess(new CrashingStorage(storage.values));
  }
}

/** The first round uploads every outbox, and the second pulls the result. */
async function syncWithoutFaults(devices: SimulatedDevice[]) {
  for (const {app} of [...devices, ...devices]) {
    app.storage.writeCountUntilCrash = Infinity;
    void app.engine.syncAll();
    await app.network.deliverAllMessages();
  }
}

function getVisibleState({store}: AppProcess) {
  const state = store.getState();
  return {
    lists: keyBy(selectLists(state), list => list.id),
    items: keyBy(selectItems(state), item => item.id),
    parameters: selectParameters(state),
    unsyncedCount: selectUnsyncedCount(state),
  };
}

/** Returns the values that `device` shows again after its user replaced them. */
function listRevertedValues(device: SimulatedDevice) {
  const {lists, items, parameters} = getVisibleState(device.app);
  return [
    parameters.defaultSupplier,
    ...Object.values(lists).map(list => list.name),
    ...Object.values(items).flatMap(item => [item.notes, item.supplier]),
  ].filter(value => device.replacedValues.has(value));
}
