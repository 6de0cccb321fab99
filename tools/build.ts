import appConfig from '../app.config';
import { command, exportApp, loadDotEnv } from './commands';

command(async () => {
  loadDotEnv();
  // Fails at once, and by name, on a missing or unsafe setting.
  appConfig();
  await exportApp(['ios', 'android', 'web'], 'dist');
});
