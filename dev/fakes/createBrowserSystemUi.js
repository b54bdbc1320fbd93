import {Buffer} from 'buffer';
import {createId} from 'utils/createId';
import {getBaseName, getParentPath} from 'utils/paths';
import {createFileSystemFake} from './createFileSystemFake';

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function chooseFiles() {
  return new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      webkitdirectory: true,
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });
}

function showDirectoryDialog(devicePath, items) {
  const title = devicePath.split('/').slice(2).join(' › ');
  const rows = items.map(item =>
    createElement('li', {
      textContent: item.name + (item.isDirectory() ? '/' : ''),
    }),
  );
  const dialog = createElement(
    'dialog',
    {
      ariaLabel: 'System file browser',
      style: 'font: 15px/1.8 system-ui; min-width: 240px; border-radius: 12px',
      onclose: () => dialog.remove(),
    },
    [
      createElement('h3', {textContent: title}),
      createElement('ul', {}, rows),
      createElement('button', {
        textContent: 'Done',
        onclick: () => dialog.close(),
      }),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();
}

/** Plays the system's picker, share sheet and file browser with the browser's own means. */
export function createBrowserSystemUi(callHost) {
  const fileSystem = createFileSystemFake(callHost);

  return {
    /** Uploads the chosen directory to External/ in the data directory. */
    async chooseDirectory() {
      const files = await chooseFiles();
      if (files.length === 0) {
        return null;
      }
      const uploadDirectory = `/device/External/${createId()}`;
      for (const file of files) {
        const path = `${uploadDirectory}/${file.webkitRelativePath}`;
        const base64 = Buffer.from(await file.arrayBuffer()).toString('base64');
        await fileSystem.mkdir(getParentPath(path));
        await fileSystem.writeFile(path, base64, 'base64');
      }
      return `${uploadDirectory}/${files[0].webkitRelativePath.split('/')[0]}`;
    },

    async shareFile(devicePath) {
      const base64 = await fileSystem.readFile(devicePath, 'base64');
      const href = URL.createObjectURL(
        new Blob([Buffer.from(base64, 'base64')]),
      );
      createElement('a', {href, download: getBaseName(devicePath)}).click();
    },

    async revealDirectory(devicePath) {
      showDirectoryDialog(devicePath, await fileSystem.readDir(devicePath));
    },

    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
