import { INTERRUPTED_MESSAGE } from '../encoding'
import type { Job } from './job'

export function isJobActive({ status }: Job): boolean {
  return status === 'queued' || status === 'running'
}

export function isJobRetryable({ status }: Job): boolean {
  return status === 'failed' || status === 'cancelled'
}

export function isJobInterrupted({ status, errorMessage }: Job): boolean {
  return status === 'failed' && errorMessage === INTERRUPTED_MESSAGE
}
