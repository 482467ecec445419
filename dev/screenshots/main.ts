import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import type { Browser } from 'playwright-core'
import { z } from 'zod'
import { launchBrowser, prepareApp } from '../harness/browser'
import { SCREEN_SIZES, type ScreenSizeName } from '../harness/screen-sizes'
import { createSession } from '../harness/session'
import { OUTPUT_DIRECTORY, saveScreenshot, type Screenshot } from './capture'
import { saveContactSheets } from './contact-sheets'
import type { Scenario } from './scenario'

const SCENARIOS_DIRECTORY = path.join(__dirname, 'scenarios')
const SIZE_NAMES = Object.keys(SCREEN_SIZES) as ScreenSizeName[]
const USAGE = `Usage: npm run screenshots -- [AREA[/SCENARIO_PREFIX]...] [--size ${SIZE_NAMES.join(',')}] [--scale N]`

interface Run {
  browser: Browser
  appOrigin: string
  sizeNames: ScreenSizeName[]
  deviceScaleFactor: number
  screenshots: Screenshot[]
}

async function loadScenarios(filters: readonly string[]) {
  const selections = filters.map((filter) => filter.split('/'))
  const selectedScenarios: { area: string; scenario: Scenario }[] = []
  for (const fileName of fs.readdirSync(SCENARIOS_DIRECTORY)) {
    const area = path.parse(fileName).name
    const prefixes = selections.filter(([name]) => name === area).map(([, prefix = '']) => prefix)
    if (filters.length === 0) prefixes.push('')
    if (prefixes.length === 0) continue
    const { scenarios = [] }: { scenarios?: Scenario[] } = await import(`./scenarios/${fileName}`)
    for (const scenario of scenarios) {
      if (prefixes.some((prefix) => scenario.name.startsWith(prefix))) {
        selectedScenarios.push({ area, scenario })
      }
    }
  }
  if (selectedScenarios.length === 0) throw new Error(`No scenario matches.\n${USAGE}`)
  return selectedScenarios
}

/** Returns what went wrong: a failed step, or a console warning or error. */
async function runScenario(run: Run, area: string, scenario: Scenario): Promise<string[]> {
  const { browser, appOrigin, deviceScaleFactor } = run
  const session = await createSession(browser, appOrigin, {
    deviceScaleFactor,
    ...scenario.options,
  })

  async function capture(name: string) {
    // Leaves no control in its hover state.
    await session.page.mouse.move(0, 0)
    for (const sizeName of run.sizeNames) {
      await saveScreenshot(session, { area, name, sizeName })
      run.screenshots.push({ area, name, sizeName })
    }
    await session.setScreenSize(SCREEN_SIZES.phone)
  }

  try {
    await scenario.run({ ...session, capture })
    return [...session.problems]
  } catch (error) {
    const failurePath = path.join(OUTPUT_DIRECTORY, 'failures', `${area}-${scenario.name}.png`)
    await session.page.screenshot({ path: failurePath })
    const controls = await session.page.locator('body').ariaSnapshot()
    return [...session.problems, `${(error as Error).stack}\nSee ${failurePath}\n${controls}`]
  } finally {
    await session.close()
  }
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: SIZE_NAMES.join(',') },
      scale: { type: 'string', default: '1' },
      help: { type: 'boolean' },
    },
  })
  if (values.help) return console.log(USAGE)
  const sizeNames = z.array(z.enum(SIZE_NAMES)).safeParse(values.size.split(',')).data
  if (!sizeNames) throw new Error(USAGE)
  const scenarios = await loadScenarios(positionals)

  const bundler = await prepareApp()
  const browser = await launchBrowser()
  const deviceScaleFactor = Number(values.scale)
  const run: Run = {
    browser,
    appOrigin: bundler.origin,
    sizeNames,
    deviceScaleFactor,
    screenshots: [],
  }
  for (const { area, scenario } of scenarios) {
    const problems = new Set(await runScenario(run, area, scenario))
    console.log(`${problems.size === 0 ? 'ok    ' : 'FAILED'} ${area}/${scenario.name}`)
    problems.forEach((problem) => console.log(problem.replace(/^/gm, '       ')))
    if (problems.size > 0) process.exitCode = 1
  }
  console.log((await saveContactSheets(browser, run.screenshots)).join('\n'))
  await Promise.all([browser.close(), bundler.close()])
}

takeScreenshots().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
