import fs from 'node:fs'
import path from 'node:path'
import type { Scenario, ScenarioContext } from '../scenario'

/** Playwright answers every request to this address, so no server runs. */
const SERVER_URL = 'http://127.0.0.1/entitlement-server'
const BUY_LABEL = 'Buy for $4.99'
const ORDER_NO = 'GPA.3312-8841-0275-66104'

const SERVER_ANSWERS = {
  active: { json: { status: 'active', verifiedAt: new Date() } },
  refused: { json: { status: 'refused', verifiedAt: new Date() } },
  rateLimited: { status: 429 },
  captivePortal: { body: 'Sign in to this network' },
}

async function setServerAnswer({ page }: ScenarioContext, answer: keyof typeof SERVER_ANSWERS) {
  await page.route(`${SERVER_URL}/**`, (route) => route.fulfill(SERVER_ANSWERS[answer]))
}

async function openPremium({ open, tap }: ScenarioContext) {
  await open('/settings')
  await tap(/^Subweld Premium/)
}

export const scenarios: Scenario[] = [
  {
    name: 'buy',
    options: {
      entitlementServerUrl: SERVER_URL,
      switches: { billingOutcome: 'price_unavailable' },
    },
    async run(context) {
      const { tap, waitForText, setSwitches, capture } = context
      await openPremium(context)
      await waitForText('Price unavailable')
      await capture('price-unavailable')

      await setSwitches({ billingOutcome: 'network_error' })
      await tap('Reload price')
      await waitForText(BUY_LABEL)
      await capture('offer')

      await tap(BUY_LABEL)
      await waitForText('Can’t reach the store')
      await capture('purchase-failed')

      await setSwitches({ billingOutcome: 'awaiting_approval' })
      await tap('Restore purchase')
      await waitForText('No purchase found')
      await capture('not-owned')

      await tap(BUY_LABEL)
      await waitForText('Waiting for approval')
      await capture('awaiting-approval')

      await setServerAnswer(context, 'captivePortal')
      await setSwitches({ ownsPremium: true })
      await waitForText('Purchased')
      await capture('purchased-unregistered')

      await setSwitches({ ownsPremium: false })
      await setServerAnswer(context, 'refused')
      await openPremium(context)
      await waitForText('can’t be restored by number')
      await capture('purchased-not-restorable')
    },
  },
  {
    name: 'restore',
    options: { entitlementServerUrl: SERVER_URL, switches: { billingOutcome: 'no_answer' } },
    async run(context) {
      const { tap, waitForText, capture, page, problems } = context
      await openPremium(context)
      await waitForText('Loading price')
      await capture('price-loading')

      await tap('Restore by order number')
      await tap('Restore')
      await waitForText('Enter your order number.')
      await capture('restore-empty')

      await page.getByRole('textbox', { name: 'Order number' }).fill(ORDER_NO)
      await setServerAnswer(context, 'refused')
      await tap('Restore')
      await waitForText('This order can’t be restored')
      await capture('restore-refused')

      await setServerAnswer(context, 'captivePortal')
      await tap('Restore')
      await waitForText('Can’t reach the server, try again')
      await capture('restore-unreachable')

      await setServerAnswer(context, 'rateLimited')
      await tap('Restore')
      await waitForText('Too many attempts')
      await capture('restore-rate-limited')
      // Chromium logs the expected 429 as a console error.
      const unexpectedProblems = problems.splice(0).filter((text) => !text.includes('429'))
      problems.push(...unexpectedProblems)

      await setServerAnswer(context, 'active')
      await tap('Restore')
      await waitForText('Purchased')
      await capture('purchased')
    },
  },
  {
    name: 'save-failure',
    async run(context) {
      const { tap, waitForText, capture, dataDirectory } = context
      await openPremium(context)
      // A file in place of the storage directory makes every write fail.
      const storagePath = path.join(dataDirectory, 'storage')
      fs.rmSync(storagePath, { recursive: true, force: true })
      fs.writeFileSync(storagePath, '')

      await tap(BUY_LABEL)
      await waitForText('Save again')
      await capture('purchased-not-saved')
    },
  },
]
