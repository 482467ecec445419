export type NotificationPermission = 'undetermined' | 'granted' | 'denied'

export interface JobNotification {
  jobId: string
  title: string
  body: string
}

/** Local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Shows the notification at once, replacing an earlier one for the same job. */
  showNotification(notification: JobNotification): Promise<void>
  dismissNotification(jobId: string): Promise<void>
  /**
   * Calls `listener` for each tapped notification, including the one that launched the app.
   * Returns a function that removes the listener.
   */
  addTapListener(listener: (jobId: string) => void): () => void
}
