import type { Session, SessionOptions } from '../harness/session'

export interface ScenarioContext extends Session {
  /** Saves the current screen at every selected size, as `screenshots/SIZE/AREA/NAME.png`. */
  capture(name: string): Promise<void>
}

/** Each file in `scenarios/` is one area, and exports `scenarios: Scenario[]`. */
export interface Scenario {
  name: string
  options?: SessionOptions
  /** Runs once, on a fresh install that has not been launched yet. */
  run(context: ScenarioContext): Promise<void>
}
