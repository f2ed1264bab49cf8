import fc from 'fast-check';
import { openDatabase } from '../../model/device/database.js';
import { eraseDiary } from '../../model/storage/backup.js';
import { loadMealDraft } from '../../model/storage/meals.js';
import { openStore } from '../../model/storage/store.js';
import {
  connectDiary,
  diaryStore,
  perform,
  readDiary,
  replaceDiary,
  writeDiary,
} from '../../viewmodel/common/diary.js';
import { dismissNotice, retireNotice, useNotice } from '../../viewmodel/common/notice.js';
import { answerQuestion, useQuestion } from '../../viewmodel/common/question.js';
import { flushAutosaves } from '../../viewmodel/drafts/autosave.js';
import { discardDraft } from '../../viewmodel/drafts/lifecycle.js';
import { SUBJECTS } from './support/draftSubjects.js';
import { disk } from './support/nativeSqlite.js';

// The model of a thing is its `saved` text and its `draft`, `{ text, from }`, where `from` is what was saved when the
// draft began. `onDisk` lists the drafts that a kill could leave behind.

const breakWrites = (broken) => (disk.failure = broken ? (sql) => sql === 'COMMIT' && new Error('disk full') : null);

const setDraft = (thing, draft, { stored = false } = {}) =>
  Object.assign(thing, { draft, onDisk: stored ? [draft] : [...thing.onDisk, draft] });

const storedText = (thing) =>
  readDiary(async (session) => {
    const meal = await loadMealDraft(session, thing.key);
    const [form] = await session.select('FormDraft', 'WHERE entryId = ?', [thing.key]);
    return meal || form ? thing.textOf(meal ?? form.fields) : null;
  });

const leave = (world) => {
  if (!world.open) return;
  world.open.release();
  world.left.push(world.open);
  world.open = null;
};

const showText = ({ thing, from }, text) => setDraft(thing, text === (thing.saved ?? '') ? null : { text, from });

const flush = async (world) => {
  await flushAutosaves();
  await flushAutosaves();
  if (disk.failure) return;
  for (const thing of world.things) {
    expect(await storedText(thing)).toBe(thing.draft?.text ?? null);
    setDraft(thing, thing.draft, { stored: true });
  }
};

/** Ends the thing's draft with `action`, which must work unless the disk is full. */
const end = async (world, thing, action, saved = thing.saved) => {
  const before = { thing, saved: thing.saved, draft: thing.draft };
  expect(await action()).toBe(!disk.failure);
  if (disk.failure) return;
  Object.assign(setDraft(thing, null, { stored: true }), { saved });
  world.undoable = before;
  leave(world);
};

const STEPS = {
  open: async (world, { thing }) => {
    leave(world);
    retireNotice();
    if (thing.saved == null && !thing.draft) setDraft(Object.assign(thing, { key: null }), null, { stored: true });
    await flushAutosaves();
    // What was never stored is listed nowhere until it is.
    if (thing.key && thing.saved == null && (await storedText(thing)) == null) return;
    const params = thing.params(thing.key);
    const opened = thing.opener.open(await readDiary((session) => thing.opener.find(session, params)), params);
    const { draft } = opened;
    if (thing.draft?.text === thing.saved) setDraft(thing, null);
    expect([thing.textOf(draft.current()), draft.resumed]).toEqual([
      thing.draft?.text ?? thing.saved ?? '',
      thing.draft != null,
    ]);
    thing.key = thing.keyOf(opened);
    world.open = { thing, draft, release: draft.hold(), texts: [], from: thing.draft ? thing.draft.from : thing.saved };
  },
  type: ({ open }, { text }) => {
    if (!open) return;
    open.texts.push(open.thing.textOf(open.draft.current()));
    open.draft.edit((value) => open.thing.withText(value, text));
    showText(open, text);
  },
  undoEdit: ({ open }) => {
    if (!open?.texts.length) return;
    open.draft.undo();
    showText(open, open.texts.pop());
  },
  leave,
  lateReply: ({ left }) => left.forEach(({ thing, draft }) => draft.edit((value) => thing.withText(value, 'late'))),
  save: async (world, { yes }) => {
    if (!world.open?.thing.draft) return;
    const { thing, draft } = world.open;
    const { text, from } = thing.draft;
    const saving = draft.save((session) => thing.store(session, thing.key, text), { done: 'Saved' });
    const asked = useQuestion.getState().question != null;
    expect(asked).toBe(from !== thing.saved);
    answerQuestion(yes ? 'replace' : null);
    if (asked && !yes) expect(await saving).toBe(false);
    else await end(world, thing, () => saving, text);
  },
  discard: async (world, { thing }) => {
    if (world.open) await end(world, world.open.thing, world.open.draft.discard);
    else if (thing.draft) await end(world, thing, () => discardDraft(thing.place(thing.key)));
  },
  undo: async (world) => {
    const { action } = useNotice.getState().notice ?? {};
    if (action?.label !== 'Undo') return;
    dismissNotice();
    if (!(await action.run())) return;
    const { thing, saved, draft } = world.undoable;
    Object.assign(setDraft(thing, draft, { stored: true }), { saved });
  },
  changeElsewhere: async (world, { thing, text }) => {
    if (thing.saved == null || world.open?.thing === thing) return;
    if (await perform((session) => thing.store(session, thing.key, text))) thing.saved = text;
  },
  breakOrMendDisk: (_, { yes }) => breakWrites(yes),
  wait: flush,
  /** With `yes` the app is closed as usual; otherwise it is killed, and may lose the last moment. */
  restart: async (world, { yes }) => {
    if (yes) await flush(world);
    await connectDiary(diaryStore());
    for (const thing of world.things) {
      const text = await storedText(thing);
      const survivor = thing.onDisk.findLast((draft) => (draft?.text ?? null) === text);
      expect(survivor).toBeDefined();
      setDraft(thing, survivor, { stored: true });
    }
    leave(world);
  },
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'open', 'open', 'type', 'type', 'type', 'save', 'undo', 'undo'),
  which: fc.nat(1),
  text: fc.constantFrom('first', 'second', 'third'),
  yes: fc.boolean(),
});

const newWorld = async (names) => {
  breakWrites(false);
  await replaceDiary(eraseDiary);
  const things = names.map((name) => {
    const { isSaved } = SUBJECTS[name];
    return {
      ...SUBJECTS[name],
      key: isSaved ? name : null,
      saved: isSaved ? 'first' : null,
      draft: null,
      onDisk: [null],
    };
  });
  for (const { store, key, saved } of things) if (saved) await writeDiary((session) => store(session, key, saved));
  return { things, open: null, left: [] };
};

test('through failed writes, late replies, restarts and Undo, nothing typed is lost and nothing discarded returns', async () => {
  await connectDiary(await openStore(await openDatabase()));
  const twoThings = fc.shuffledSubarray(Object.keys(SUBJECTS), { minLength: 2, maxLength: 2 });
  const holds = async (names, steps) => {
    const world = await newWorld(names);
    for (const { name, which, ...choices } of steps) {
      await STEPS[name](world, { ...choices, thing: world.things[which] });
      for (const thing of world.things) {
        expect((await readDiary((session) => thing.savedText(session, thing.key))) ?? null).toBe(thing.saved);
      }
    }
    leave(world);
    breakWrites(false);
    await flush(world);
  };
  const numRuns = process.env.FULL_COUNTS ? 3000 : 150;
  await fc.assert(fc.asyncProperty(twoThings, fc.array(anyStep, { maxLength: 60, size: 'max' }), holds), {
    seed: 17,
    numRuns,
  });
}, 600000);
