import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { emulatorEnv } from '../addresses';
import { command, runTool } from '../stack/command';
import { inStack } from '../stack/folders';
import { prepareForBrowser } from '../stack/preview';

const reports = inStack('reports');

const readReport = async (file: string) =>
  JSON.parse(await readFile(file, 'utf8'));

async function runJest() {
  const file = join(reports, 'jest.json');
  const succeeded = await runTool(
    'jest',
    ['--json', `--outputFile=${file}`],
    emulatorEnv,
  );
  const report = await readReport(file);
  return {
    succeeded,
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

async function runJourneys() {
  const file = join(reports, 'journeys.json');
  const succeeded = await runTool(
    'playwright',
    ['test', '--project=journeys', '--reporter=list,json'],
    { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
  );
  const { stats, errors } = await readReport(file);
  return {
    succeeded,
    passed: stats.expected,
    failed: stats.unexpected + errors.length,
  };
}

command(async () => {
  await prepareForBrowser();
  await rm(reports, { recursive: true, force: true });
  await mkdir(reports);
  const jest = await runJest();
  const journeys = await runJourneys();
  console.log(
    `\n${jest.passed + journeys.passed} passed, ${jest.failed + journeys.failed} failed`,
  );
  return jest.succeeded && journeys.succeeded;
});
