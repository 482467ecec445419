/* global window */

// Runs in the page before the app. A headless browser has no notification centre to tap in.
window.shownNotifications = []

window.Notification = class extends EventTarget {
  static permission = window.initialNotificationPermission

  static async requestPermission() {
    if (this.permission === 'default') this.permission = 'granted'
    return this.permission
  }

  constructor(title, { body }) {
    super()
    Object.assign(this, { title, body })
    window.shownNotifications.push(this)
  }

  close() {
    window.shownNotifications = window.shownNotifications.filter((shown) => shown !== this)
  }
}
