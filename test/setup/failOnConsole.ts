import {format} from 'node:util';

// A test that expects a message replaces the method with jest.spyOn.
const messages = [];

function recordMessage(...values) {
  messages.push(format(...values));
}

beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') {
    throw new Error(`Unexpected console.error or console.warn:\n${output}`);
  }
});
