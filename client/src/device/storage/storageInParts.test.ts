import {storageInParts} from './storageInParts';

test.each(['', 'क'])(
  'megabytes of emoji after "%s" are read back whole, and can shrink',
  async start => {
    const text = start + '😷'.repeat(600_000);
    await storageInParts.setItem('list', text);
    expect((await storageInParts.getItem('list')) === text).toBe(true);
    await storageInParts.setItem('list', 'short');
    expect(await storageInParts.getItem('list')).toBe('short');
  },
);
