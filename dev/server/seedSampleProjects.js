const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SAMPLES_DIRECTORY = path.join(__dirname, '../samples');

const GIT_OPTIONS = [
  '-c',
  'user.name=Tabstop samples',
  '-c',
  'user.email=samples@example.com',
  '-c',
  'commit.gpgsign=false',
];

function createWeatherHistory(directory) {
  const runGit = (...args) =>
    execFileSync('git', [...GIT_OPTIONS, ...args], {
      cwd: directory,
      stdio: 'pipe',
    });
  const commitPaths = (message, ...paths) => {
    runGit('add', ...paths);
    runGit('commit', '-m', message);
  };

  runGit('init', '--initial-branch=main');
  commitPaths('Describe the project', 'README.md', 'package.json');
  commitPaths('Add a week of readings', 'src/readings.ts');
  runGit('switch', '--create', 'csv-import');
  commitPaths('Convert CSV exports', 'tools');
  runGit('switch', 'main');
  commitPaths('Rank cities by mean temperature', 'src/summary.ts');
  runGit('merge', '--no-edit', 'csv-import');
  commitPaths('Draw a bar chart', 'src/charts');
}

/** Copies dev/samples into `projectsDirectory`, and gives one project a git history. */
function seedSampleProjects(projectsDirectory) {
  fs.cpSync(SAMPLES_DIRECTORY, projectsDirectory, {recursive: true});
  createWeatherHistory(path.join(projectsDirectory, 'weather-report'));
}

module.exports = {seedSampleProjects};
