import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const cleanupTasks = [];

/** Registers `task` to run after the current test. Tasks run in reverse order. */
export function addCleanupTask(task) {
  cleanupTasks.push(task);
}

export async function runCleanupTasks() {
  while (cleanupTasks.length > 0) {
    await cleanupTasks.pop()();
  }
}

/** Returns a new directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'tabstop-')),
  );
  addCleanupTask(() =>
    fs.rmSync(directory, {recursive: true, force: true, maxRetries: 3}),
  );
  return directory;
}
