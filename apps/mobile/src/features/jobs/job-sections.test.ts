import { createJob } from '../../../../../test/support/job-factories'
import { filterJobs, formatDay, groupJobsByDay } from './job-sections'

test('a search matches a name whose accents are decomposed', () => {
  const job = createJob({ name: 'Café'.normalize('NFD') })

  expect(filterJobs([job], 'all', 'CAFÉ')).toEqual([job])
})

test('a search matches its words in any order', () => {
  const job = createJob({ name: 'summer_holiday' })

  expect(filterJobs([job, createJob({ name: 'holiday' })], 'all', ' holiday summer')).toEqual([job])
})

test('a search treats regular expression characters as text', () => {
  const job = createJob({ name: 'take (2' })

  expect(filterJobs([job, createJob()], 'all', '(2')).toEqual([job])
})

test('jobs on each side of local midnight are in different sections', () => {
  const jobs = [
    new Date(2027, 0, 10, 0, 1),
    new Date(2027, 0, 9, 23, 59),
    new Date(2027, 0, 9, 8),
  ].map((date) => createJob({ createdAt: date.toISOString() }))

  expect(groupJobsByDay(jobs).map((section) => section.data.length)).toEqual([1, 2])
})

test.each([
  [new Date(2027, 0, 10), 'Today'],
  [new Date(2027, 0, 9), 'Yesterday'],
  [new Date(2027, 0, 4), 'Monday 4 January'],
  [new Date(2026, 11, 30), '30 December 2026'],
])('%s is labelled "%s"', (day, expectedLabel) => {
  expect(formatDay(day, new Date(2027, 0, 10, 0, 5))).toBe(expectedLabel)
})
