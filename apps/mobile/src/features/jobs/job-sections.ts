import { isJobActive, type Job } from '@subweld/core/jobs'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { startOfDay } from 'date-fns/startOfDay'

export type JobFilter = 'all' | 'active' | 'done' | 'failed'

const FILTER_PREDICATES: Record<JobFilter, (job: Job) => boolean> = {
  all: () => true,
  active: (job) => isJobActive(job),
  done: (job) => job.status === 'succeeded',
  failed: (job) => job.status === 'failed',
}

interface DaySection {
  key: string
  day: Date
  data: Job[]
}

/** iOS reports file names decomposed, while its keyboard types composed characters. */
function normalizeText(text: string): string {
  return text.normalize().toLowerCase()
}

function getSearchText({ name, inputs, subtitle }: Job): string {
  return normalizeText([name, subtitle?.name, ...inputs.map((input) => input.name)].join('\n'))
}

/** Keeps the jobs that pass `filter` and have every word of `query` in a job or input name. */
export function filterJobs(jobs: readonly Job[], filter: JobFilter, query: string): Job[] {
  const words = normalizeText(query).match(/\S+/g)
  const filteredJobs = jobs.filter(FILTER_PREDICATES[filter])
  if (!words) return filteredJobs
  return filteredJobs.filter((job) => {
    const searchText = getSearchText(job)
    return words.every((word) => searchText.includes(word))
  })
}

/** Groups by the local day of `createdAt`, and keeps the order of `jobs`. */
export function groupJobsByDay(jobs: readonly Job[]): DaySection[] {
  const sectionsByKey = new Map<string, DaySection>()
  for (const job of jobs) {
    const day = startOfDay(job.createdAt)
    const key = String(day.getTime())
    const section = sectionsByKey.get(key) ?? { key, day, data: [] }
    section.data.push(job)
    sectionsByKey.set(key, section)
  }
  return [...sectionsByKey.values()]
}

export function formatDay(day: Date, currentDate: Date): string {
  const dayCount = differenceInCalendarDays(currentDate, day)
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return format(day, isSameYear(day, currentDate) ? 'EEEE d MMMM' : 'd MMMM yyyy')
}
