/**
 * Makes `Date` report `startTime` now, and keeps it running. Unlike Jest's fake timers, this leaves
 * the timers and the clock's resolution as they are.
 */
export function startClockAt(startTime: string): void {
  const RealDate = Date
  const offsetMs = RealDate.parse(startTime) - RealDate.now()
  const getNowMs = () => RealDate.now() + offsetMs

  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [getNowMs()], subclass),
    get: (target, name) => (name === 'now' ? getNowMs : Reflect.get(target, name)),
  })
}
