import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { createTestHoldingFields } from '../../../test/fixtures';
import { MemoryHoldingServer } from '../../../test/holdingServer';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createId } from '../../common/id';
import { HoldingStore } from './holdingStore';

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    'create',
    'editName',
    'editNotes',
    'delete',
    'push',
    'pull',
    'pushWhileOffline',
    'pushAndLoseReply',
    'restart',
  ),
  holdingIndex: fc.nat(2),
});

async function openDevice(storage) {
  const store = await HoldingStore.open(storage, 'uid');
  await store.loadHoldings();
  return { storage, store };
}

function pushQueue({ store }, send) {
  return store.pushMutations(send, vi.fn()).catch((error) => expect(error.message).toBe('Connection lost'));
}

function pullChanges({ store }, server) {
  return server.deliverChanges(store);
}

function getVisibleState({ store }) {
  return Object.fromEntries(store.getSnapshot().holdings.map(({ id, name, notes }) => [id, { name, notes }]));
}

/** Runs the steps, then reconnects both devices. `expected` is every confirmed save applied in the order made. */
async function runSteps(steps) {
  const server = new MemoryHoldingServer();
  const devices = [await openDevice(createMemoryStorage()), await openDevice(createMemoryStorage())];
  const savedFields = new Map();
  const deletedIds = new Set();
  const loseConnection = () => Promise.reject(new Error('Connection lost'));

  for (const [stepIndex, { deviceIndex, action, holdingIndex }] of steps.entries()) {
    vi.setSystemTime(Date.now() + 1000);
    const device = devices[deviceIndex];
    const { holdings } = device.store.getSnapshot();
    const id = holdings[holdingIndex % holdings.length]?.id;

    if (action === 'create') {
      const newId = createId();
      await device.store.createHolding(newId, createTestHoldingFields({ name: 'created' }));
      savedFields.set(newId, { name: 'created', notes: null });
    } else if (action.startsWith('edit') && id) {
      const changes = { [action === 'editName' ? 'name' : 'notes']: `step ${stepIndex}` };
      await device.store.updateHolding(id, changes);
      savedFields.set(id, { ...savedFields.get(id), ...changes });
      deletedIds.delete(id);
    } else if (action === 'delete' && id) {
      await device.store.deleteHolding(id);
      deletedIds.add(id);
    } else if (action === 'push') await pushQueue(device, server.send);
    else if (action === 'pull') await pullChanges(device, server);
    else if (action === 'pushWhileOffline') await pushQueue(device, loseConnection);
    else if (action === 'pushAndLoseReply')
      await pushQueue(device, (mutations) => server.send(mutations).then(loseConnection));
    else if (action === 'restart') devices[deviceIndex] = await openDevice(device.storage);
  }

  for (const device of devices) await pushQueue(device, server.send);
  for (const device of devices) await pullChanges(device, server);
  return { devices, expected: Object.fromEntries([...savedFields].filter(([id]) => !deletedIds.has(id))) };
}

afterEach(() => vi.useRealTimers());

it('converges on two devices to every confirmed save, in the order made', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' }),
    async (steps) => {
      const { devices, expected } = await runSteps(steps);
      expect(devices.map(getVisibleState)).toEqual([expected, expected]);
    },
  );
  await fc.assert(property, { numRuns: 400 });
});
