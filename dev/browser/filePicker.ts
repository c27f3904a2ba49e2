import type { FilePicker, PickResult } from '@fullspin/mobile/src/device/types';

/** Opens the browser's file dialog, filtered by the `accept` attribute. */
export const openFileDialog = (accept: string): Promise<PickResult> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    const resolveSelection = (): void => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              status: 'picked',
              file: {
                name: file.name,
                sizeBytes: file.size,
                formDataPart: file,
              },
            }
          : { status: 'cancelled' },
      );
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });

export const filePicker: FilePicker = { pickFile: () => openFileDialog('') };
