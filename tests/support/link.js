import { HeadlessApp } from '../../rig/headlessApp';
import { FakePort } from '../../rig/radio/fakePort';
import { Rig } from '../../rig/rig';
import { isAttempt } from '../../src/services/connection/machine';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';

function start(rig, module, boardType, options) {
  const app = new HeadlessApp(rig.clock, module.identity.id, options.boardType ?? boardType, options);
  const sent = [];
  let partial = '';
  module.traffic.add(({ packet, direction }) => {
    if (direction !== 'toBoard') return;
    const lines = (partial + packet).split('\n');
    partial = lines.pop();
    sent.push(...lines);
  });
  const until = async (condition, limitMs = 5000) =>
    expect(await rig.clock.runUntil(condition, limitMs)).toBe(true);
  return {
    ...rig,
    rig,
    app,
    module,
    /** Every line that has reached the board. */
    sent,
    /** Changes of a tile's value or status, without those of its count alone. */
    onShown(listener) {
      const shown = { ...app.views };
      app.viewChanges.add((view) => {
        const before = shown[view.pinKey];
        shown[view.pinKey] = view;
        if (view.value !== before.value || view.status !== before.status) listener(view);
      });
    },
    until,
    /** Ends one phone's connection and connects another, or a new one with those options. */
    async handOver(from, to = {}) {
      from.disconnect();
      await rig.clock.run(300);
      const isNew = !(to instanceof HeadlessApp);
      const next = isNew
        ? new HeadlessApp(rig.clock, module.identity.id, boardType, { id: 'board-2', ...to })
        : to;
      if (!isNew) next.reconnect();
      await until(
        () => next.isSettled || (!isAttempt(next.phase) && next.phase.name !== 'connected'),
        10_000,
      );
      return next;
    },
    run: (ms) => rig.clock.run(ms),
    settle: (limitMs) => until(() => app.isSettled, limitMs),
    tap: (pinKey, value) => app.request(pinKey, value),
    /** Loses every packet in one direction, or none. */
    block: (blocked) => (module.tamper = (packet, direction) => (direction === blocked ? [] : [packet])),
  };
}

/** The link, connecting to a compiled sketch. */
export function linkToSketch({ build = 'uno', module, os, ...options } = {}) {
  const rig = new Rig(os);
  const board = rig.addBoard(build, module);
  const changes = [];
  board.chip.changes.add((change) => changes.push(change));
  const drivesOf = (pinKey) => changes.filter((change) => change.pinKey === pinKey).map(({ drive }) => drive);
  return {
    ...start(rig, board.module, board.boardType, options),
    board,
    chip: board.chip,
    changes,
    drivesOf,
  };
}

/** The link, connecting to the fake board behind the same module and library. */
export function linkToFake({ isBasic = false, module, os, ...options } = {}) {
  const rig = new Rig(os);
  const fake = Object.assign(new FakeBoard('UNO', rig.clock.boardSide), {
    isBasic,
    specLinesOnly: isBasic,
  });
  return { ...start(rig, rig.addModule(new FakePort(fake), module), 'UNO', options), fake };
}

export async function settled(link, limitMs) {
  await link.settle(limitMs);
  return link;
}

/** Loses the commands of `lossMs`, and then leaves the link `calmMs` to notice. */
export async function afterALoss(link, lossMs = 60, calmMs = 500) {
  link.block('toBoard');
  await link.run(lossMs);
  link.block(null);
  await link.run(calmMs);
  return link;
}

export const writesTo = (pinKey, sent) => sent.filter((line) => line.startsWith(`W,${pinKey},`));
