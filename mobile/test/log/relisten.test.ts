import { draftChanged, getDraftKey } from '../../src/redux/drafts';
import { saveLogForm } from '../../src/redux/saveLogForm';
import { ALBUM, FORM_VALUES, startTestApp } from '../support/testStore';

const SUBJECT = { type: 'newLog', album: ALBUM };

test('an untouched Relisten that is off is left to the server', async () => {
  const app = await startTestApp();

  await app.dispatch(saveLogForm(SUBJECT, FORM_VALUES));

  expect(app.server.writes[0].body.isRelisten).toBeNull();
});

test('a Relisten that the user switched off is sent as false', async () => {
  const app = await startTestApp();
  await app.dispatch(
    draftChanged({
      draftKey: getDraftKey(SUBJECT),
      changes: { isRelisten: false },
    }),
  );

  await app.dispatch(saveLogForm(SUBJECT, FORM_VALUES));

  expect(app.server.writes[0].body.isRelisten).toBe(false);
});
