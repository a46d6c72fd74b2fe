// A child process that sends the due messages and stalls in its second transaction, after writing
// its messages and before the commit. Arguments: the database URL and the current time.
import { connectDatabase } from '../../server/src/database/connect-database';
import { createNotificationScheduler } from '../../server/src/notifications/notification-scheduler';
import { outboxPushSender } from '../../server/src/notifications/outbox-push-sender';
import { FakeClock } from './fake-clock';

const [databaseUrl, currentTime] = process.argv.slice(2);
let transactionCount = 0;

await createNotificationScheduler({
  database: await connectDatabase(databaseUrl),
  clock: new FakeClock(currentTime),
  logger: console,
  pushSender: {
    async sendMessages(transaction, messages) {
      await outboxPushSender.sendMessages(transaction, messages);
      transactionCount += 1;
      if (transactionCount === 2) await new Promise(() => process.send('stalled'));
    },
  },
}).sendDueMessages(new AbortController().signal);
