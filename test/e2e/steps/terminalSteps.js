export function showTerminal(app) {
  return app.isPhone
    ? app.openMenuItem('Terminal')
    : app.getButton('Terminal').click();
}

export async function runCommand(app, commandLine) {
  await app.getField('Command').fill(commandLine);
  await app.getField('Command').press('Enter');
}
