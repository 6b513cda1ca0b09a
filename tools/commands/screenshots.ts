import { assertEmulatorsCanStart, startEmulators } from '../runtime/emulators';
import { runCommand } from '../runtime/processes';
import { runBrowserProject, serveDevBuild } from '../runtime/webApp';

runCommand(async () => {
  await assertEmulatorsCanStart();
  const [appUrl] = await Promise.all([serveDevBuild(), startEmulators()]);
  await runBrowserProject('screenshots', appUrl);
});
