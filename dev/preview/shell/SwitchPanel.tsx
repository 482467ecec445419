import { useState } from 'react'
import { FAKE_BILLING_OUTCOMES, type FakeBillingOutcome } from '../../billing.fake'
import { readSwitches, writeSwitches, type Switches } from '../switches'

const OUTCOME_LABELS: Record<FakeBillingOutcome, string> = {
  success: 'Succeeds',
  cancel: 'Is cancelled',
  network_error: 'Has no network',
  awaiting_approval: 'Awaits approval',
  price_unavailable: 'Is unavailable',
  no_answer: 'Never answers',
}

export function SwitchPanel() {
  const [switches, setSwitches] = useState(readSwitches)

  function updateSwitches(changes: Partial<Switches>) {
    setSwitches({ ...switches, ...changes })
    writeSwitches({ ...switches, ...changes })
  }

  function renderSwitch(name: Exclude<keyof Switches, 'billingOutcome'>, label: string) {
    return (
      <label className="row">
        <span className="row-text">{label}</span>
        <input
          type="checkbox"
          role="switch"
          checked={switches[name]}
          onChange={(event) => updateSwitches({ [name]: event.target.checked })}
        />
      </label>
    )
  }

  return (
    <aside className="switch-panel">
      <h1>Subweld preview</h1>
      <p>
        The phone app, on this computer’s FFmpeg. To try it, choose Burn subtitles and pick the
        samples.
      </p>
      <h3>Phone</h3>
      <div className="row-list">
        {renderSwitch('deniesAccess', 'Deny access to videos')}
        {renderSwitch('deniesNotifications', 'Deny notifications')}
        {renderSwitch('hasLowStorage', 'Low storage')}
        {renderSwitch('canBrowseAppDocuments', 'Files shows app documents')}
        {renderSwitch('canContinueInBackground', 'Jobs run in the background')}
      </div>
      <h3>Store</h3>
      <div className="row-list">
        <label className="row">
          <span className="row-text">A purchase</span>
          <select
            value={switches.billingOutcome}
            onChange={(event) =>
              updateSwitches({ billingOutcome: event.target.value as FakeBillingOutcome })
            }
          >
            {FAKE_BILLING_OUTCOMES.map((outcome) => (
              <option key={outcome} value={outcome}>
                {OUTCOME_LABELS[outcome]}
              </option>
            ))}
          </select>
        </label>
        {renderSwitch('ownsPremium', 'The account owns Premium')}
      </div>
    </aside>
  )
}
