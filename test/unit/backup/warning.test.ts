import { getBackupWarning } from '../../../src/lib/backup/status';
import { addDays, toLocalDate } from '../../../src/utils/dates';
import {
  buildCompany,
  buildProblem,
  buildSnapshot,
  formatter,
  TODAY,
} from '../../support/builders';

function getInstantDaysAgo(dayCount) {
  return toLocalDate(addDays(TODAY, -dayCount)).toISOString();
}

function getWarning(lastBackupAt, problems) {
  const companies = [buildCompany({ lastBackupAt, createdAt: getInstantDaysAgo(0) })];
  return getBackupWarning(buildSnapshot({ companies, problems }), TODAY, formatter);
}

test('there is no warning after 29 days', () => {
  expect(getWarning(getInstantDaysAgo(29), [buildProblem()])).toBeNull();
});

test('there is a warning after 30 days', () => {
  expect(getWarning(getInstantDaysAgo(30), [buildProblem()])).toContain('No backup for 30 days');
});

test('there is no warning for a new company with no problems', () => {
  expect(getWarning(null, [])).toBeNull();
});

test('there is a warning as soon as a problem exists and no backup does', () => {
  expect(getWarning(null, [buildProblem()])).toContain('1 problem has never been backed up');
});

test('there is a warning for problems created since the last backup', () => {
  const problems = [buildProblem(), buildProblem({ createdAt: getInstantDaysAgo(1) })];
  expect(getWarning(getInstantDaysAgo(2), problems)).toContain(
    '1 problem has never been backed up',
  );
});
