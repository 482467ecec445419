export * from './encode-request'
export * from './job-error'
export * from './output-settings'
export * from './progress-parser'
