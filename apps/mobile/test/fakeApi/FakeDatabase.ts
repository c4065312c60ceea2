import type { ChangeEvent } from '@/adapters/network'
import type {
  Activity,
  AvailabilityWindow,
  BlockedDate,
  Booking,
  Business,
  CalendarFeed,
  Client,
  Document,
  ExtraHours,
  InvoiceSettings,
  Payment,
  ReminderSettings,
  Service,
  Timeline,
} from '@/api/generated'
import type { Fields, Identified } from '@/offline/patches'

import { HttpError, type Edit } from './routing'

type KnownTables = {
  activities: Activity
  availability_windows: AvailabilityWindow
  blocked_dates: BlockedDate
  bookings: Booking
  businesses: Business
  calendar_feeds: CalendarFeed & Identified
  clients: Client
  documents: Document
  extra_hours: ExtraHours
  invoice_settings: InvoiceSettings
  payments: Payment
  reminder_settings: ReminderSettings
  services: Service
  timelines: Timeline
}

type Row<Table extends string> = Table extends keyof KnownTables
  ? KnownTables[Table]
  : Identified & Fields

/** The records of one business, by table name. Each write emits a change event. */
export class FakeDatabase {
  /** Replace it to control the server's clock. */
  getNowMs = () => Date.now()
  private tables: Record<string, Identified[]> = {}
  private fieldVersions: Record<string, Edit> = {}
  private readonly changeListeners = new Set<(event: ChangeEvent) => void>()

  list<Table extends string>(table: Table): Row<Table>[] {
    return [...(this.tables[table] ?? [])] as Row<Table>[]
  }

  find<Table extends string>(table: Table, id: string): Row<Table> | undefined {
    return this.list(table).find((record) => record.id === id)
  }

  /** Like `find`, but a missing record answers 404. */
  get<Table extends string>(table: Table, id: string): Row<Table> {
    const record = this.find(table, id)
    if (!record) throw new HttpError(404, 'not_found')
    return record
  }

  insert<Item extends Identified>(table: string, record: Item): Item {
    if (this.find(table, record.id)) throw new HttpError(409, 'already_exists')
    this.writeTable(table, [...this.list(table), record], record.id)
    return record
  }

  update<Table extends string>(table: Table, id: string, fields: Partial<Row<Table>>): Row<Table> {
    const updated = { ...this.get(table, id), ...fields }
    const records = this.list(table).map((record) => (record.id === id ? updated : record))
    this.writeTable(table, records, id)
    return updated
  }

  remove(table: string, id: string): void {
    const removed = this.get(table, id)
    const records = this.list(table).filter((record) => record !== removed)
    this.writeTable(table, records, id)
  }

  /** Last write wins: returns the fields of `patch` that have no later edit, and stamps them. */
  selectLatestFields(recordId: string, patch: Fields, edit: Edit): Fields {
    const latestFields: Fields = {}
    for (const [fieldName, value] of Object.entries(patch)) {
      const key = `${recordId}.${fieldName}`
      const last = this.fieldVersions[key] ?? { madeAtMs: -Infinity, deviceId: null }
      const isSameDevice = edit.deviceId !== null && edit.deviceId === last.deviceId
      if (edit.madeAtMs < last.madeAtMs && !isSameDevice) continue
      latestFields[fieldName] = value
      const version = { ...edit, madeAtMs: Math.max(edit.madeAtMs, last.madeAtMs) }
      this.fieldVersions = { ...this.fieldVersions, [key]: version }
    }
    return latestFields
  }

  subscribeToChanges(listener: (event: ChangeEvent) => void): () => void {
    this.changeListeners.add(listener)
    return () => this.changeListeners.delete(listener)
  }

  /** Undoes the writes of `operation` if it throws. */
  protected runTransaction<Result>(operation: () => Result): Result {
    const { tables, fieldVersions } = this
    try {
      return operation()
    } catch (error) {
      this.tables = tables
      this.fieldVersions = fieldVersions
      throw error
    }
  }

  private writeTable(table: string, records: Identified[], id: string): void {
    this.tables = { ...this.tables, [table]: records }
    this.changeListeners.forEach((listener) => listener({ type: table, id }))
  }
}
