import { deleteTemporaryFiles } from './cache';

const mockListCache = jest.fn();

jest.mock('expo-file-system', () => ({ Paths: { cache: { list: () => mockListCache() } } }));

function mockCacheEntry(name: string) {
  const entry = { name, delete: jest.fn() };
  mockListCache.mockReturnValue([entry]);
  return entry;
}

test.each(['Camera', 'ImageManipulator', 'Samaan', '0B6F3C52-7A1D-4E8B-9C44-2F5D8E7A1B90.jpg'])(
  'the cache entry %s is deleted',
  async (name) => {
    const entry = mockCacheEntry(name);

    await deleteTemporaryFiles();

    expect(entry.delete).toHaveBeenCalled();
  },
);

test.each(['image_manager_disk_cache', 'ExponentAsset-b4eb097d35f44ed943676fd56f6bdc51.ttf'])(
  'the cache entry %s is kept',
  async (name) => {
    const entry = mockCacheEntry(name);

    await deleteTemporaryFiles();

    expect(entry.delete).not.toHaveBeenCalled();
  },
);
