import {expect} from '@playwright/test';
import path from 'node:path';
import {getAncestorPaths, getBaseName} from 'utils/paths';
import {createDiskAccess, writeDiskFiles} from '../diskFiles';

/** Operates the preview as a user would, at phone or tablet size. */
export class AppDriver {
  constructor({page, url, dataDirectory, hosts}) {
    this.page = page;
    this.url = url;
    this.dataDirectory = dataDirectory;
    this.hosts = hosts;
    this.editorFrame = page.frameLocator('iframe[title="Editor"]');
    this.code = this.editorFrame.locator('.cm-content');
  }

  get isPhone() {
    const {width, height} = this.page.viewportSize();
    return width < 700 || height < 500;
  }

  /** Finds a visible control by its exact label. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getDialogButton(name) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', {name, exact: true});
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Writes a project directory as another app would, and returns its disk access. */
  writeProject(name, contentsByPath = {}) {
    const directory = path.join(this.dataDirectory, 'Documents', name);
    writeDiskFiles(directory, contentsByPath);
    return createDiskAccess(directory);
  }

  /** Starts the app, or kills and restarts it. */
  async launch({hasOnScreenKeyboard = false, platform = 'ios'} = {}) {
    const flags = [
      hasOnScreenKeyboard && 'keyboard',
      platform === 'android' && 'android',
    ];
    await this.page.goto(`${this.url}?${flags.filter(Boolean).join('&')}`);
    await expect(this.getControl('heading', 'Projects')).toBeVisible();
  }

  async openProject(name) {
    await this.getButton(name).click();
    await expect(this.getButton('More')).toBeVisible();
  }

  /** Launches with the project "demo" open, and `options.file` in the editor. Returns the disk access. */
  async launchProject(contentsByPath, options = {}) {
    const project = this.writeProject('demo', contentsByPath);
    await this.launch(options);
    await this.openProject('demo');
    if (options.file) {
      await this.openFile(options.file);
    }
    return project;
  }

  /** Taps an item of the drawer or the rail. On the rail, that closes a pane that is open. */
  async openMenuItem(name) {
    if (this.isPhone) {
      await this.getButton('Menu').click();
    }
    await this.page
      .getByRole('navigation')
      .getByRole('button', {name, exact: true})
      .click();
  }

  async showFiles() {
    if (!(await this.getControl('heading', 'Files').isVisible())) {
      await this.openMenuItem('Files');
    }
  }

  /** Returns to the editor from a screen that covers it. */
  async showEditor() {
    if (!(await this.getButton('More').isVisible())) {
      await this.openMenuItem(this.isPhone ? 'Editor' : 'Files');
    }
  }

  /** Opens a file from the tree, and waits until its tab is active. */
  async openFile(filePath) {
    await this.showFiles();
    for (const directoryPath of getAncestorPaths(filePath)) {
      const row = this.getButton(getBaseName(directoryPath));
      if ((await row.getAttribute('aria-expanded')) === 'false') {
        await row.click();
      }
    }
    await this.getButton(getBaseName(filePath)).click();
    await expect(
      this.page.getByRole('tab', {
        name: getBaseName(filePath),
        exact: true,
        selected: true,
      }),
    ).toBeVisible();
  }

  async chooseMenuItem(name) {
    await this.getControl('menuitem', name).click();
    await expect(this.getControl('menuitem', name)).toBeHidden();
  }

  async chooseProjectAction(name, action) {
    await this.getButton(`Actions for ${name}`).click();
    await this.chooseMenuItem(action);
  }

  /** Long-presses a tree row and chooses from its context menu. */
  async chooseFileAction(name, action) {
    await this.showFiles();
    await this.getButton(name).hover();
    await this.page.mouse.down();
    await expect(this.getControl('menuitem', action)).toBeVisible();
    await this.page.mouse.up();
    await this.chooseMenuItem(action);
  }

  async submitName(name, buttonLabel) {
    await this.getField('Name').fill(name);
    await this.getDialogButton(buttonLabel).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Types at the end of the shown file. */
  async typeCode(text) {
    await expect(this.code).toHaveAttribute('contenteditable', 'true');
    await this.code.click();
    await this.page.keyboard.press('ControlOrMeta+End');
    await this.page.keyboard.type(text);
  }

  /** Waits until the editor shows exactly `text`, which must fit on screen. */
  async expectCode(text) {
    // Unlike expect.poll, toPass also retries a read that a page reload interrupts.
    await expect(async () => {
      const lines = await this.code.locator('.cm-line').allTextContents();
      expect(lines.join('\n')).toBe(text);
    }).toPass({timeout: 20_000});
  }
}
