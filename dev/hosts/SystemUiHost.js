/** Stands in for the user of the system's picker, share sheet and file browser in Jest. */
class SystemUiHost {
  constructor({paths}) {
    this.paths = paths;
    this.chosenDirectory = null;
    this.sharedPaths = [];
    this.revealedPaths = [];
    this.openedUrls = [];
  }

  /** Sets the result of the picker. Null cancels it. */
  setChosenDirectory(devicePath) {
    this.chosenDirectory = devicePath;
  }

  chooseDirectory() {
    return this.chosenDirectory;
  }

  shareFile(devicePath) {
    this.sharedPaths.push(this.paths.toHostPath(devicePath));
  }

  revealDirectory(devicePath) {
    this.revealedPaths.push(this.paths.toHostPath(devicePath));
  }

  openUrl(url) {
    this.openedUrls.push(url);
  }
}

module.exports = {SystemUiHost};
