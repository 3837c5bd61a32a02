import { randomUUID } from 'node:crypto';
import { TierLimitError } from '~/features/plus';
import { editSettings, settingsTable } from '~/features/settings';
import { createMarkLibrary } from '~/test/markLibrary';
import { PIER } from '~/test/marks';
import { createMemoryStorage } from '~/test/memoryStorage';
import { serializeTables } from '~/test/serializeTables';
import { marksTable } from '../../store/marksTable';
import { addImportedMarks, addMark } from '../addMarks';
import { editMark } from '../editMark';
import { removeMarks, undoRemoval } from '../removeMarks';

const NOW = '2027-01-08T10:30:00.000Z';
const SERVICES = { clock: { getNow: () => Date.parse(NOW) }, device: { createId: randomUUID } };
const REEF = { name: 'Reef', lat: 50.5, lon: -2.5, kind: 'boat' };

async function loadLibrary(marks, settings = {}) {
  const storage = createMemoryStorage(await serializeTables({ marks, settings: [settings] }));
  await Promise.all([marksTable.load(storage), settingsTable.load(storage)]);
  return marks;
}

function readSavedMarks() {
  return marksTable.useStore.getState().rows;
}

describe('adding marks', () => {
  it('gives a mark an id and the current time', async () => {
    await loadLibrary([]);
    await addMark(SERVICES, REEF);
    expect(readSavedMarks()).toEqual([{ ...REEF, id: expect.any(String), createdAt: NOW }]);
  });

  it('adds nothing from a batch that exceeds the free limit', async () => {
    const marks = await loadLibrary(createMarkLibrary(2));
    await expect(addImportedMarks(SERVICES, [REEF, PIER])).rejects.toThrow(TierLimitError);
    expect(readSavedMarks()).toEqual(marks);
  });

  it('adds an import once when it is submitted twice', async () => {
    await loadLibrary([]);
    await Promise.all([addImportedMarks(SERVICES, [REEF]), addImportedMarks(SERVICES, [REEF])]);
    expect(readSavedMarks()).toHaveLength(1);
  });

  it('gives the last free slot to only one of two concurrent calls', async () => {
    await loadLibrary(createMarkLibrary(2));
    await Promise.allSettled([addMark(SERVICES, REEF), addMark(SERVICES, REEF)]);
    expect(readSavedMarks()).toHaveLength(3);
  });
});

describe('editMark', () => {
  const MARK = { ...PIER, lat: 51.500001234, tideStationId: 'tide', flowStationId: 'flow' };

  it('clears the picked stations of a mark that moves 600 m', async () => {
    await loadLibrary([MARK]);
    await editMark(MARK.id, { lat: 51.5054 });
    expect(readSavedMarks()).toEqual([{ ...PIER, lat: 51.5054 }]);
  });

  it('keeps the picked stations of a mark that moves 100 m', async () => {
    await loadLibrary([MARK]);
    await editMark(MARK.id, { lat: 51.5009 });
    expect(readSavedMarks()).toEqual([{ ...MARK, lat: 51.5009 }]);
  });

  it('keeps the exact position and stations when the rounded position is saved back', async () => {
    await loadLibrary([MARK]);
    await editMark(MARK.id, { name: 'Steps', lat: 51.5, lon: -3.2 });
    expect(readSavedMarks()).toEqual([{ ...MARK, name: 'Steps' }]);
  });

  it('edits a mark beyond the free limit', async () => {
    const marks = await loadLibrary(createMarkLibrary(5));
    await editMark(marks[4].id, { name: 'Steps' });
    expect(readSavedMarks()[4].name).toBe('Steps');
  });
});

describe('undoRemoval', () => {
  it('restores marks in order after a downgrade', async () => {
    const marks = await loadLibrary(createMarkLibrary(6), { plus: true });
    const removal = await removeMarks([marks[0].id, marks[3].id]);
    await editSettings({ plus: false });
    await undoRemoval(removal);
    expect(readSavedMarks()).toEqual(marks);
  });

  it('rejects when a new mark has taken the freed slot', async () => {
    const marks = await loadLibrary(createMarkLibrary(3));
    const removal = await removeMarks([marks[0].id]);
    await addMark(SERVICES, REEF);
    await expect(undoRemoval(removal)).rejects.toThrow(TierLimitError);
  });

  it('keeps the edits and removals made since', async () => {
    const marks = await loadLibrary(createMarkLibrary(3));
    const removal = await removeMarks([marks[0].id]);
    await editMark(marks[1].id, { name: 'Steps' });
    await removeMarks([marks[2].id]);
    await undoRemoval(removal);
    expect(readSavedMarks().map(mark => mark.name)).toEqual(['Mark 0', 'Steps']);
  });
});
