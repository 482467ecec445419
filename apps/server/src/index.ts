export { createServer } from './create-server'
export { createPool } from './database/database'
export { runCommand } from './run-command'
