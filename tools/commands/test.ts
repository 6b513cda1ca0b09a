import { getChromiumLaunchOptions } from '../runtime/chromium';
import { assertEmulatorsCanStart, startEmulators } from '../runtime/emulators';
import { runCommand, runProcess } from '../runtime/processes';
import { runBrowserProject, serveDevBuild } from '../runtime/webApp';

function runJest(projects: string[]): Promise<void> {
  return runProcess('jest', ['--maxWorkers=2', '--selectProjects', ...projects]);
}

runCommand(async () => {
  getChromiumLaunchOptions();
  await assertEmulatorsCanStart();

  const [appUrl] = await Promise.all([serveDevBuild(), runJest(['unit', 'ios', 'android'])]);
  await startEmulators();
  await runJest(['emulator']);
  await runBrowserProject('acceptance', appUrl);
});
