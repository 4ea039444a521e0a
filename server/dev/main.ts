import { exitWithError } from '../src/common/exit-with-error.js';
import { getDevSettings } from './dev-settings.js';
import { FakeSenders } from './fake-senders.js';
import { startDevServer } from './start-dev-server.js';
import { TEST_LOGIN_CODE, TEST_LOGINS } from './test-logins.js';

async function startServer(): Promise<void> {
  const settings = getDevSettings(process.env);
  const app = await startDevServer(settings, new FakeSenders(console.log));
  app.enableShutdownHooks();

  console.log(`\nKaiNgam API:     http://localhost:${settings.PORT}`);
  console.log('Browser preview: http://localhost:8081');
  console.log(`Test logins (code ${TEST_LOGIN_CODE}); the code of any other account is printed here:`);
  for (const { phone, email, summary } of Object.values(TEST_LOGINS)) {
    console.log(`  ${phone.replace('+66', '0')} or ${email}: ${summary}`);
  }
}

await startServer().catch(exitWithError);
