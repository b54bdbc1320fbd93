import {i18n} from 'localization/i18n';
import {Shell} from 'services/shell/Shell';
import {createTestProject} from '../createTestProject';

const ANSI_STYLE_PATTERN = new RegExp('\x1b\\[[\\d;]*m', 'g'); // eslint-disable-line no-control-regex

/**
 * Returns the test `project` with `shell` and `execute(commandLine, {signal, ...terminal})`,
 * which resolves with `{output, errors, exitCode}`, without colours.
 */
export function attachShell(project) {
  const shell = new Shell({services: project.services, projectId: project.id});

  async function execute(commandLine, {signal, ...terminalOverrides} = {}) {
    let output = '';
    let errors = '';
    const terminal = {
      columnCount: 80,
      writeOutput: text => (output += text),
      writeError: text => (errors += text),
      clear: () => (output = ''),
      openFile: () => {},
      ...terminalOverrides,
    };
    const exitCode = await shell.execute(commandLine, {terminal, signal});
    if (errors.includes(i18n.t('errors.UNEXPECTED'))) {
      throw new Error(`commandLine caused an unexpected error: ${commandLine}`);
    }
    return {output: output.replace(ANSI_STYLE_PATTERN, ''), errors, exitCode};
  }

  return {...project, shell, execute};
}

export async function createTestShell(contentsByPath, deviceOptions) {
  return attachShell(await createTestProject(contentsByPath, deviceOptions));
}
