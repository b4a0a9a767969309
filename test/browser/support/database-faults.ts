import type { Page } from '@playwright/test';

// These intercept the messages that expo-sqlite posts to its worker, so the real SQLite takes part.

/** Replaces the next COMMIT with invalid SQL, after the transaction has made all its writes. */
export async function failNextCommit(page: Page) {
  await waitForDatabaseIdle(page);
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data.source === 'COMMIT') {
        Worker.prototype.postMessage = postMessage;
        message.data.source = 'INVALID STATEMENT';
      }
      postMessage.call(this, message);
    };
  });
}

/** Replaces the parameter of the next prepared statement with malformed JSON. */
export async function failNextStatement(page: Page) {
  await waitForDatabaseIdle(page);
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.type === 'run') {
        Worker.prototype.postMessage = postMessage;
        message.data.bindParams[0] = '[';
      }
      postMessage.call(this, message);
    };
  });
}

/** Runs `startWrite`, drops its COMMIT, and reloads the page with the transaction still open. */
export async function reloadBeforeCommit(page: Page, startWrite: () => Promise<void>) {
  await waitForDatabaseIdle(page);
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data.source === 'COMMIT') window.isCommitDropped = true;
      else postMessage.call(this, message);
    };
  });
  await startWrite();
  await page.waitForFunction(() => window.isCommitDropped);
  await page.reload();
}

/** Records commits and unanswered messages. Call it before the page is loaded. */
export async function trackDatabaseActivity(page: Page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.pendingMessageIds = new Set();
    window.commitCount = 0;
    const handleReply = ({ data }) => window.pendingMessageIds.delete(data.id);
    Worker.prototype.postMessage = function (message) {
      window.pendingMessageIds.add(message.id);
      if (message.data.source === 'COMMIT') window.commitCount++;
      this.addEventListener('message', handleReply);
      postMessage.call(this, message);
    };
  });
}

export async function waitForDatabaseIdle(page: Page) {
  await page.waitForFunction(() => window.pendingMessageIds.size === 0);
}

export async function getCommitCount(page: Page) {
  await waitForDatabaseIdle(page);
  return page.evaluate(() => window.commitCount);
}
