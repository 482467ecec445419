export * from './job'
export * from './job-queue-types'
export * from './job-request'
