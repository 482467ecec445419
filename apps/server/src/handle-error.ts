import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'

/** Keeps request content out of the response and the log: parser and SQL errors can quote it. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ZodError) {
    const fields = error.issues.map((issue) => issue.path.join('.')).filter(Boolean)
    return reply.code(400).send({ error: 'invalid_body', fields: [...new Set(fields)] })
  }
  if (error.statusCode === 413) return reply.code(413).send({ error: 'body_too_large' })
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(400).send({ error: 'invalid_body', fields: [] })
  }
  request.log.error({ code: error.code, stack: error.stack }, 'request failed')
  return reply.code(503).send({ error: 'unavailable' })
}
