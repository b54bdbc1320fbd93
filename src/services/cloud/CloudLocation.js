import {isNameTaken} from 'services/files/fileNames';

/** The cloud container as a location of ProjectService. */
export class CloudLocation {
  constructor(cloud) {
    this.cloud = cloud;
    this.storage = cloud.store.storage;
  }

  get directory() {
    return this.cloud.store.containerPath;
  }

  /** Runs before each scan, and resolves with whether the location can be listed. */
  async prepareScan() {
    const {store, mover} = this.cloud;
    this.isEnabled = await this.cloud.isEnabled();
    // The first lookup of the iCloud container is slow, so it waits until the cloud is used.
    const isNeeded = store.isContainerLocal || (await this.cloud.isInUse());
    if (!isNeeded || !(await this.cloud.prepareContainer())) {
      return false;
    }
    await mover.recoverMove();
    return true;
  }

  /**
   * An iCloud directory without a record is another device's project, or the
   * copy that stayed behind when a project stopped syncing.
   */
  isListed(name, records, localNames) {
    return (
      records.some(record => record.name === name) ||
      this.cloud.store.isContainerLocal ||
      (this.isEnabled && !isNameTaken(name, localNames))
    );
  }

  adoptProject(project) {
    return this.cloud.adoptProject(project);
  }
}
