import { execFileSync } from 'node:child_process'
import { APP_DIRECTORY } from './native-sources'

/** Returns the JSON output of a command of the tool through which Gradle and CocoaPods find modules. */
export function runAutolinking(command: string, platform: string) {
  const cliPath = require.resolve('expo/bin/autolinking')
  const output = execFileSync(process.execPath, [cliPath, command, '-p', platform, '--json'], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  })
  return JSON.parse(output)
}
