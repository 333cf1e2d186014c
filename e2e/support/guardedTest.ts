import {
  test as baseTest,
  expect,
  type BrowserContext,
  type ConsoleMessage,
} from '@playwright/test';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];

const ALLOWED_MESSAGE_PREFIXES = [
  // React Navigation and the bottom sheet pass this prop, which react-native-web deprecates.
  'props.pointerEvents is deprecated',
  // The bottom sheet's browser build reads its scroll view's ref after unmount.
  'could not find scrollable ref',
  // The Japanese tesseract data sets parameters that the LSTM-only engine lacks.
  'Warning: Parameter not found:',
];

/** Fails on an external request, a page error, or a console error or warning. */
export async function runGuarded(
  context: BrowserContext,
  runTest: () => Promise<void>,
): Promise<void> {
  const problems: string[] = [];
  await blockExternalRequests(context, problems);
  await disableWebSockets(context, problems);
  recordErrors(context, problems);

  await runTest();

  expect(
    problems,
    'External requests, page errors and console messages',
  ).toEqual([]);
}

export const guardedTest = baseTest.extend({
  context: ({context}, provide) => runGuarded(context, () => provide(context)),
});

async function blockExternalRequests(
  context: BrowserContext,
  problems: string[],
): Promise<void> {
  await context.route(isExternalUrl, route => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
}

/** A routed socket never reaches Metro, so a file change cannot reload the page mid-test. */
async function disableWebSockets(
  context: BrowserContext,
  problems: string[],
): Promise<void> {
  await context.routeWebSocket(
    () => true,
    socket => {
      if (isExternalUrl(new URL(socket.url()))) {
        problems.push(`External WebSocket: ${socket.url()}`);
      }
    },
  );
}

function recordErrors(context: BrowserContext, problems: string[]): void {
  context.on('weberror', webError => {
    const error = webError.error();
    problems.push(`Page error: ${error.stack || error.message}`);
  });
  context.on('console', message => {
    if (isUnexpectedMessage(message)) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
}

// Blob and data URLs have an empty hostname.
function isExternalUrl({hostname}: URL): boolean {
  return hostname !== '' && !LOCAL_HOSTNAMES.includes(hostname);
}

function isUnexpectedMessage(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !ALLOWED_MESSAGE_PREFIXES.some(prefix => message.text().startsWith(prefix))
  );
}
