import { EntityManager } from 'typeorm';
import { Account } from '../src/auth/account.entity.js';
import { exitWithError } from '../src/common/exit-with-error.js';
import { getDevSettings } from './dev-settings.js';
import { FakeSenders } from './fake-senders.js';
import { seedDatabase } from './seed/seed-database.js';
import { startDevServer } from './start-dev-server.js';
import { TEST_LOGIN_CODE, TEST_LOGINS } from './test-logins.js';

function printInstructions(apiUrl: string): void {
  console.log(`\nKaiNgam API:     ${apiUrl}`);
  console.log('Browser preview: http://localhost:8081');
  console.log(`Test logins (code ${TEST_LOGIN_CODE}); the code of any other account is printed here:`);
  for (const { phone, email, summary } of Object.values(TEST_LOGINS)) {
    console.log(`  ${phone.replace('+66', '0')} or ${email}: ${summary}`);
  }
}

async function startServer(): Promise<void> {
  const senders = new FakeSenders();
  const app = await startDevServer(getDevSettings(process.env), senders);
  app.enableShutdownHooks();
  const apiUrl = await app.getUrl();

  if (!(await app.get(EntityManager).exists(Account))) {
    console.log('Seeding the development database…');
    await seedDatabase(apiUrl, senders);
  }
  senders.printLine = console.log;
  printInstructions(apiUrl);
}

await startServer().catch(exitWithError);
