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
import {createUserClient} from '../support/records';
import {type AppProcess, startAppProcess} from './appProcess';
import {CrashingStorage} from './crashingStorage';
import {EditLog} from './editLog';
import {generateSteps, type Step} from './steps';

const MS_PER_HOUR = 60 * 60 * 1000;
/** One for each device: correct, an hour slow and 70 years fast. */
const CLOCK_OFFSETS_MS = [0, -MS_PER_HOUR, 70 * 365 * 24 * MS_PER_HOUR];
const STEP_DURATION_MS = 1000;
const BACKUP_STEP_INDEX = 200;
const RESTORE_STEP_INDEX = 400;

interface SimulatedDevice {
  app: AppProcess;
  clockOffsetMs: number;
  replacedValues: Set<string | null>;
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;

/** Simulated, so that the order of edits does not depend on the machine's speed. */
const serverClock = {timeMs: 0};

/** Runs the steps of `seed` on one user's devices, then syncs without faults. */
export async function runSimulation(seed: number) {
  const session = await createSession();
  const userClient = createUserClient(session);
  const log = new EditLog();
  // In the past, because the real server replaces a future timestamp.
  serverClock.timeMs = Date.now() - MS_PER_HOUR;
  const devices: SimulatedDevice[] = [];
  for (const clockOffsetMs of CLOCK_OFFSETS_MS) {
    const app = await runWithClock(clockOffsetMs, () =>
      installApp(session.email),
    );
    devices.push({app, clockOffsetMs, replacedValues: new Set()});
  }

  const revertedValues = [];
  const steps = generateSteps(seed, devices.length);
  for (const [stepIndex, step] of steps.entries()) {
    serverClock.timeMs += STEP_DURATION_MS;
    if (stepIndex === BACKUP_STEP_INDEX) {
      await userClient.post('/dev/backup');
    }
    if (stepIndex === RESTORE_STEP_INDEX) {
      await dropConnections(devices);
      await userClient.post('/dev/restore');
    }
    const device = devices[step.deviceIndex];
    assert(device);
    await runWithClock(device.clockOffsetMs, () =>
      runStep(device, step, {log, stepIndex}),
    );
    revertedValues.push(...listRevertedValues(device));
  }

  await syncWithoutFaults(devices);
  revertedValues.push(...devices.flatMap(listRevertedValues));
  // A new installation holds exactly what the server holds.
  const newApp = await installApp(session.email);
  await newApp.network.deliverAllMessages();
  return {
    log,
    revertedValues: [...new Set(revertedValues)],
    deviceStates: devices.map(device => getVisibleState(device.app)),
    serverState: getVisibleState(newApp),
    /** Includes the deleted records. */
    serverRecords: newApp.store.getState().records,
  };
}

/** Runs `task` with a device's clock as the global one. Only one device runs at a time. */
function runWithClock<Result>(
  clockOffsetMs: number,
  task: () => Promise<Result>,
) {
  mock.method(Date, 'now', () => serverClock.timeMs + clockOffsetMs);
  return task().finally(() => mock.reset());
}

async function installApp(email: string) {
  const {tokens} = await createSession({email});
  return startAppProcess(new CrashingStorage(), serverClock, tokens);
}

/** Fails every request in flight, as stopping the server does. */
async function dropConnections(devices: SimulatedDevice[]) {
  for (const {app, clockOffsetMs} of devices) {
    await runWithClock(clockOffsetMs, () => app.network.dropAllMessages());
  }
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
    device.app = await startAppProcess(
      new CrashingStorage(storage.values),
      serverClock,
    );
  }
}

/** Syncs each device three times: to send its outbox, add the missing profits, and pull the result. */
async function syncWithoutFaults(devices: SimulatedDevice[]) {
  for (const {app, clockOffsetMs} of [...devices, ...devices, ...devices]) {
    app.storage.writeCountUntilCrash = Infinity;
    await runWithClock(clockOffsetMs, () => {
      void app.engine.syncAll();
      return app.network.deliverAllMessages();
    });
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
