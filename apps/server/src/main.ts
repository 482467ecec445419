import closeWithGrace from 'close-with-grace'
import { loadServerConfig } from './config'
import { createServer } from './create-server'
import { runCommand } from './run-command'

runCommand(async () => {
  const config = loadServerConfig(process.env)
  const server = await createServer(config)
  closeWithGrace({ logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.error(err, 'closing after an uncaught error')
    else server.log.info({ signal }, 'closing')
    await server.close()
  })
  await server.listen({ host: config.host, port: config.port })
})
