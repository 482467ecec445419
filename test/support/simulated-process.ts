/**
 * Simulates the death of the app's process: after `kill`, a guarded call does nothing and never
 * settles, so the code that made it stops where it is.
 */
export function createSimulatedProcess() {
  const pendingCalls = new Set<Promise<unknown>>()
  let remainingCallCount = Infinity
  let notifyKilled = () => {}
  const killed = new Promise<void>((resolve) => (notifyKilled = resolve))

  async function runGuarded(call: () => Promise<unknown>) {
    if (remainingCallCount-- <= 0) {
      notifyKilled()
      return new Promise(() => {})
    }
    const result = call()
    pendingCalls.add(result)
    return result.finally(() => pendingCalls.delete(result))
  }

  return {
    /** Resolves when the limit of `killAfterCalls` is reached. */
    killed,

    /** Guards the asynchronous methods of `service`. */
    guard<Service extends object>(service: Service): Service {
      return new Proxy(service, {
        get:
          (target, name) =>
          (...args: unknown[]) =>
            runGuarded(async () => Reflect.get(target, name)(...args)),
      })
    },

    killAfterCalls(callCount: number) {
      remainingCallCount = callCount
    },

    /** Resolves once the calls that had already begun have ended. */
    async kill() {
      remainingCallCount = 0
      await Promise.allSettled(pendingCalls)
    },
  }
}
