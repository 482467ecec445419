import { Command } from 'commander'
import { runBurnCommand, runMergeCommand, runRetryCommand } from './job-commands'
import { addOutputOptions, addQueueOptions, addSubtitleOptions } from './options'
import { runValidateCommand } from './validate-command'

// npm runs scripts in the repository's root, and names the caller's directory in INIT_CWD.
if (process.env.npm_lifecycle_event === 'cli' && process.env.INIT_CWD) {
  process.chdir(process.env.INIT_CWD)
}

const program = new Command('npm run cli --').description(
  'Runs the app’s validator, queue and pipeline on this computer. Results go to stdout as JSON.',
)

program
  .command('validate <files...>')
  .description('check subtitle files, and print one JSON line for each')
  .option('--encoding <label>', 'decode with this encoding, such as windows-1252')
  .action(runValidateCommand)

const burnCommand = program
  .command('burn <video> <subtitle>')
  .description('burn subtitles into a video, and print the job')
  .action(runBurnCommand)
addOutputOptions(burnCommand)
addSubtitleOptions(burnCommand)
addQueueOptions(burnCommand)

const mergeCommand = program
  .command('merge <clips...>')
  .description('join clips in the order given, and print the job')
  .action(runMergeCommand)
addOutputOptions(mergeCommand)
mergeCommand.option('--reencode', 'encode clips that could be copied')
addQueueOptions(mergeCommand)

const retryCommand = program
  .command('retry')
  .description('retry the newest failed or interrupted job, and print it')
  .action(runRetryCommand)
addQueueOptions(retryCommand, { requiresDataDirectory: true })

program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`)
  process.exitCode = 1
})
