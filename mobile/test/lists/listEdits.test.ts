import {
  addTier,
  insertAlbum,
  moveAlbumToTier,
} from '../../src/utils/listEdits';

const [first, second, third] = [{ id: '1' }, { id: '2' }, { id: '3' }];

test('inserting an album that is already present moves it', () => {
  expect(insertAlbum([first, second, third], first, 1)).toEqual([
    second,
    first,
    third,
  ]);
});

test('an album moved to another tier leaves its previous tier', () => {
  const tiers = [
    { label: 'S', albums: [first, second] },
    { label: 'A', albums: [third] },
  ];

  expect(moveAlbumToTier(tiers, first, 1)).toEqual([
    { label: 'S', albums: [second] },
    { label: 'A', albums: [third, first] },
  ]);
});

test.each([
  [['S', 'A', 'B', 'C', 'D'], 'E'],
  [['Essential', 'B'], 'C'],
  [['S', 'G'], 'A'],
])('the tier added after %j is %s', (labels, expectedLabel) => {
  const tiers = addTier(labels.map(label => ({ label, albums: [] })));

  expect(tiers.map(tier => tier.label)).toEqual([...labels, expectedLabel]);
});
