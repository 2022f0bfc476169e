import { createFakeFiles } from '@test/fakes/fakeFiles';

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      const loadBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, sizeBytes: file.size, loadBytes });
    });
    input.click();
  });
}

async function shareFile(file) {
  const url = URL.createObjectURL(new Blob([file.getBytes()]));
  Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
  URL.revokeObjectURL(url);
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createBrowserFiles(sqlJs) {
  return { ...createFakeFiles(sqlJs), pickFile, shareFile };
}
