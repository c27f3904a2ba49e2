import createTemplateDatabase from '../../backend/test/support/globalSetup';
import { updateWebBundle } from './webBundle';

export default async function setUpBrowserTests() {
  await updateWebBundle();
  return createTemplateDatabase({
    provide: (_key, templateName) => {
      process.env.TEMPLATE_DATABASE_NAME = templateName;
    },
  });
}
