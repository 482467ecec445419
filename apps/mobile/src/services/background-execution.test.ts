import { AppState } from 'react-native'
import { createBackgroundExecution } from './background-execution'

const STATUS = { title: 'harbour_sub', progress: 0 }
const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

function createHarness() {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear()
  const task = {
    start: jest.fn(async () => true),
    update: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove() {} })),
  }
  return {
    task,
    execution: createBackgroundExecution(task),
    expireTask(expiration) {
      for (const [, listener] of task.addListener.mock.calls) listener({ expiration })
    },
    async enterForeground() {
      addAppStateListener.mock.calls[0][1]('active')
      await flushPromises()
    },
  }
}

test('reports that the work cannot continue when the OS refuses the task', async () => {
  const { task, execution } = createHarness()
  task.start.mockRejectedValue(new Error('Not allowed to start service'))

  expect(await execution.start(STATUS)).toEqual({ canContinueInBackground: false })
})

test('sends only the updates that change the progress bar', async () => {
  const { task, execution } = createHarness()
  await execution.start(STATUS)

  for (const progress of [0.0004, 0.625, 0.6254]) execution.update({ ...STATUS, progress })

  expect(task.update.mock.calls).toEqual([['harbour_sub', '62% done', 625]])
})

test('stops only after a pending start has finished', async () => {
  const { task, execution } = createHarness()
  let finishStart
  task.start.mockReturnValue(new Promise((resolve) => (finishStart = resolve)))
  void execution.start(STATUS)
  await flushPromises()

  const stopped = execution.stop()
  await flushPromises()
  expect(task.stop).not.toHaveBeenCalled()
  finishStart(true)
  await stopped

  expect(task.stop).toHaveBeenCalled()
})

test('tells the listener how the task expired', () => {
  const { execution, expireTask } = createHarness()
  const listener = jest.fn()
  execution.addExpirationListener(listener)

  expireTask('stopped')

  expect(listener).toHaveBeenCalledWith('stopped')
})

test('starts an expired task again, at its progress, when the user returns', async () => {
  const { task, execution, expireTask, enterForeground } = createHarness()
  await execution.start(STATUS)
  execution.update({ ...STATUS, progress: 0.5 })

  expireTask('suspending')
  await enterForeground()

  expect(task.start).toHaveBeenLastCalledWith('harbour_sub', '50% done', 500)
})

test('starts a refused task when the user returns', async () => {
  const { task, execution, enterForeground } = createHarness()
  task.start.mockRejectedValueOnce(new Error('startForeground() not allowed'))
  await execution.start(STATUS)

  await enterForeground()

  expect(task.start).toHaveBeenCalledTimes(2)
})

test('leaves a running task alone when the user returns', async () => {
  const { task, execution, enterForeground } = createHarness()
  await execution.start(STATUS)

  await enterForeground()

  expect(task.start).toHaveBeenCalledTimes(1)
})

test('starts no task on return once the queue is empty', async () => {
  const { task, execution, enterForeground } = createHarness()
  await execution.start(STATUS)
  await execution.stop()

  await enterForeground()

  expect(task.start).toHaveBeenCalledTimes(1)
})
