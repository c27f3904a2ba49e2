// The app may start another write when one completes.
const TRANSACTION_COUNT = 3;

/** Waits for the IndexedDB writes that a navigation would abort. A transaction queues behind earlier ones. */
export const waitForStorageWrites = page =>
  page.evaluate(async transactionCount => {
    const waitForEvent = (target, eventName) =>
      new Promise(resolve => target.addEventListener(eventName, resolve));

    for (const { name } of await indexedDB.databases()) {
      const request = indexedDB.open(name);
      await waitForEvent(request, 'success');
      const database = request.result;
      for (let index = 0; index < transactionCount; index++) {
        await waitForEvent(
          database.transaction(database.objectStoreNames, 'readwrite'),
          'complete',
        );
      }
      database.close();
    }
  }, TRANSACTION_COUNT);
