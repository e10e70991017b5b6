import { createDraftStore } from './draftStore';
import { createMemberStorage } from './memberStorage';

test('a draft typed before the stored ones are read is added to them', async () => {
  const storage = createMemberStorage('ana');
  await createDraftStore(storage).set('earlier', { valueText: '41' });

  const drafts = createDraftStore(storage);
  await drafts.set('later', { valueText: '28' });
  expect(Object.keys(await storage.readJson('drafts'))).toEqual(['earlier', 'later']);
  expect(drafts.get('earlier')).toEqual({ valueText: '41' });
});

test('a failed write is known, and the next one stores everything', async () => {
  const storage = createMemberStorage('ana');
  const drafts = createDraftStore(storage);
  jest.spyOn(storage, 'writeJson').mockRejectedValueOnce(new Error('The disk is full.'));
  await drafts.set('first', { valueText: '41' });
  expect(drafts.snapshot().isKept).toBe(false);

  await drafts.set('second', { valueText: '28' });
  expect(drafts.snapshot().isKept).toBe(true);
  expect(Object.keys(await storage.readJson('drafts'))).toEqual(['first', 'second']);
});
