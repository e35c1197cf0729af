import fc from 'fast-check';

import { scrubError } from './scrubError';

function createHermesError(message: string) {
  const error = new RangeError(message);
  error.stack = [
    `RangeError: ${message}`,
    '    at computeContacts (address at /data/app/0F3A/index.android.bundle:1:52731)',
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:907)',
  ].join('\n');
  return error;
}

const EXPECTED_REPORT = {
  type: 'RangeError',
  frames: [
    { functionName: 'computeContacts', line: 1, column: 52731 },
    { functionName: 'anonymous', line: 1, column: 907 },
  ],
};

test('a Hermes error keeps its type and code positions, without message or paths', () => {
  expect(scrubError(createHermesError('No verdict for Tarifa at 36.0139, -5.607'))).toEqual(
    EXPECTED_REPORT,
  );
});

test('the report does not depend on the message', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (message) => {
      expect(scrubError(createHermesError(message))).toEqual(EXPECTED_REPORT);
    }),
  );
});

test('a message line in the form of a frame is dropped', () => {
  const error = createHermesError('No match for\n    at Tarifa (beach:36:5)');

  expect(scrubError(error)).toEqual(EXPECTED_REPORT);
});

test('a stack that does not hold the current message is dropped', () => {
  const error = createHermesError('No match for\n    at Tarifa (beach:36:5)');
  error.message = 'Rewritten';

  expect(scrubError(error).frames).toEqual([]);
});

test('a custom error name is replaced', () => {
  expect(scrubError(Object.assign(new Error(), { name: 'Tarifa' })).type).toBe('Error');
});

test.each(['Tarifa', { latitude: 36.0139 }, null])('the thrown value %j is dropped', (value) => {
  expect(scrubError(value)).toEqual({ type: 'NonError', frames: [] });
});
