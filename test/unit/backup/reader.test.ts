import sample from '../../../dev/sample/wholesaler.json';
import { parseBackup } from '../../../src/lib/backup/reader';
import { readBackupFile } from '../../../src/services/backup';
import { formatter } from '../../support/builders';
import { createEmptyServices } from '../../support/test-services';

const SAMPLE_TEXT = JSON.stringify(sample, null, 1);

function parseText(text, encoding = 'utf8') {
  return parseBackup(Buffer.from(text, encoding), formatter);
}

/** Parses the sample with the value at the dotted `path` replaced. */
function parseWithValue(path, value) {
  const backup = JSON.parse(SAMPLE_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  return parseText(JSON.stringify(backup));
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF line ends', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(sample, reverseKeys)],
  ['a lower-case currency', SAMPLE_TEXT.replace('"GBP"', '"gbp"')],
  ['trailing zeros', SAMPLE_TEXT.replace('"162.5"', '"162.50"')],
  ['instants without milliseconds', SAMPLE_TEXT.replaceAll('.000Z', 'Z')],
  ['an instant with an offset', SAMPLE_TEXT.replace('T16:00:00.000Z', ' 21:30:00+05:30')],
  ['an unknown field', SAMPLE_TEXT.replace('"why"', '"addedLater": 1, "why"')],
])('a file with %s reads the same', (_, text) => {
  expect(parseText(text)).toEqual(sample);
});

test.each([
  ['', 'This file is empty'],
  ['\uFEFF \n', 'This file is empty'],
  ['{"app": "hourmend", ', 'This file is not valid JSON'],
  ['null', 'This file is not a Hourmend backup'],
  ['[1, 2]', 'This file is not a Hourmend backup'],
])('%j is refused with "%s"', (text, message) => {
  expect(() => parseText(text)).toThrow(new Error(message));
});

test.each(['latin1', 'utf16le'])('a file encoded as %s is refused, not misread', (encoding) => {
  expect(() => parseText(SAMPLE_TEXT, encoding)).toThrow('it is not UTF-8 text');
});

test.each([
  ['schemaVersion', 7, 'This backup is version 7; this app reads version 1'],
  ['schemaVersion', undefined, 'This backup has no version number'],
  ['problems', undefined, 'This backup: problems is missing'],
  ['problems', {}, 'This backup: problems must be a list'],
  ['exportedAt', '2026-02-30T09:00:00.000Z', 'This backup: exportedAt must be a time in UTC'],
  ['exportedAt', '2026-12-18T16:00:00', 'This backup: exportedAt must be a time in UTC'],
  ['company.name', ' ', 'Company: company name cannot be blank'],
  ['company.weeksPerYear', 53, 'Company: working weeks must be at most 52'],
  ['audits.1.date', '2026-02-30', 'Audit 2: date must be a real day'],
  ['audits.1.id', 'a01', 'Audit 2: its id is used more than once'],
  [
    'conversations.1.kindCode',
    'duplicated_work',
    'Conversation 2: its audit already has a conversation of this kind',
  ],
  ['conversations.0.auditId', 'missing', 'Conversation 1: its audit is not in the file'],
  ['conversations.0.draft', { title: 5 }, 'Conversation 1: title must be text'],
  ['problems.3', null, 'Problem 4: expected a set of fields'],
  ['problems.3.minutesEach', '1441', 'Problem 4: minutes must be at most 1,440'],
  ['problems.3.minutesEach', 12, 'Problem 4: minutes must be a number in quotes'],
  ['problems.3.minutesEach', '1e3', 'Problem 4: minutes must be a number in quotes'],
  ['problems.3.minutesEach', undefined, 'Problem 4: minutesEach is missing'],
  ['problems.3.people', 1.5, 'Problem 4: people must be a whole number'],
  ['problems.3.risk', 0, 'Problem 4: risk must be at least 1'],
  ['problems.3.kindCode', 'gossip', 'Problem 4: kindCode must be one of'],
  ['problems.3.auditId', 'missing', 'Problem 4: its audit is not in the file'],
  ['problems.3.id', 'p\u00004', 'Problem 4: id contains an invalid value'],
  [
    'duplicatePairs.0.problemAId',
    'missing',
    'Duplicate pair 1: one of its problems is not in the file',
  ],
  [
    'duplicatePairs.0.problemAId',
    'p15',
    'Duplicate pair 1: its two problems must come from different audits',
  ],
  [
    'duplicatePairs.0.heldBackProblemId',
    'p01',
    'Duplicate pair 1: its held-back problem is not one of its two',
  ],
  [
    'duplicatePairs.2',
    { ...sample.duplicatePairs[0], id: 'new' },
    'Duplicate pair 3: its two problems are already paired',
  ],
  ['improvements.0.problemId', 'missing', 'Improvement 1: its problem is not in the file'],
  [
    'improvements.1.currentHours',
    '120',
    'Improvement 2: its current figure does not match its history',
  ],
  [
    'improvements.1.confirmedAt',
    null,
    'Improvement 2: its confirmed date does not match its history',
  ],
  ['improvementEntries.2.hours', '-1', 'History entry 3: hours saved cannot be negative'],
  [
    'improvementEntries.2.improvementId',
    'missing',
    'History entry 3: its improvement is not in the file',
  ],
])('%s = %j is refused', (path, value, message) => {
  expect(() => parseWithValue(path, value)).toThrow(message);
});

test('a future date is accepted', () => {
  const backup = parseText(SAMPLE_TEXT.replaceAll('"2026-12-07"', '"2099-12-07"'));
  expect(backup.improvements[0].currentAt).toBe('2099-12-07');
});

test('a file over 100 MB is refused before it is read', async () => {
  const file = { size: 100_000_001, arrayBuffer: jest.fn() };
  await expect(readBackupFile(await createEmptyServices(), file)).rejects.toThrow('over 100 MB');
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});
