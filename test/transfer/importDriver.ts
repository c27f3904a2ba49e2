/** Taps the button that opens the file picker, and picks a file with `content`. */
export const chooseHistoryFile = async (
  page,
  content,
  name = 'history.csv',
) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /Choose a file|Import another file/ })
    .tap();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
};

export const confirmImport = page =>
  page.getByRole('button', { name: 'Import', exact: true }).tap();
