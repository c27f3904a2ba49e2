import { projectListenLater } from '../../src/redux/listenLater';
import { buildItem } from './itemFactory';

const STORED_ITEM = buildItem('Karma', { day: 1, note: 'for the train' });
const NEW_ITEM = buildItem('Karma', { day: 9 });

const applyOperations = (items, operations) => [
  ...projectListenLater(
    items,
    operations.map(operation => ({ operation })),
  ).values(),
];

test('saving a stored album again keeps its date and note', () => {
  const operations = [{ type: 'saveListenLater', item: NEW_ITEM }];

  expect(applyOperations([STORED_ITEM], operations)).toEqual([STORED_ITEM]);
});

test('a note can be cleared', () => {
  const item = { ...STORED_ITEM, note: null };
  const operations = [{ type: 'setListenLaterNote', item }];

  expect(applyOperations([STORED_ITEM], operations)).toEqual([item]);
});

test('Undo restores the date and note even after a new bookmark', () => {
  const operations = [
    { type: 'removeListenLater', item: STORED_ITEM },
    { type: 'saveListenLater', item: NEW_ITEM },
    { type: 'saveListenLater', item: STORED_ITEM },
  ];

  expect(applyOperations([STORED_ITEM], operations)).toEqual([STORED_ITEM]);
});

test('a response that was read between on and off does not restore the album', () => {
  const operations = [
    { type: 'saveListenLater', item: NEW_ITEM },
    { type: 'removeListenLater', item: NEW_ITEM },
  ];

  expect(applyOperations([NEW_ITEM], operations)).toEqual([]);
});
